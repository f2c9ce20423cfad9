import { markOf } from './serverLog';
import { Killed, type SimulatedDevice } from './simulatedDevice';
import type { World } from './world';

const DAYS = ['2026-01-05', '2026-01-06', '2026-01-07'];

/** What one person does on one device. Few rows, so that the devices often collide. */
export class SimulatedUser {
  private editor: any;
  private editorOpenedOn: string | undefined;
  private deleted: { kind: string; record: object; workspace: unknown } | undefined;

  constructor(
    private readonly world: World,
    readonly device: SimulatedDevice,
  ) {}

  async act() {
    const { app } = this.device;
    if (!app.workspace) return void (await app.signIn(this.world.email));
    if (!app.state.isLoaded) return;
    if (app.records.profile.size === 0)
      return this.save(() => app.put('profile', { displayName: 'S', baseCurrency: 'USD' }));
    if (app.records.accounts.size === 0) return this.save(() => app.put('accounts', this.typed('accounts')));
    await this.world.random.weighted<() => Promise<unknown>>([
      [app.records.transactions.size < 4 ? 30 : 10, () => this.add()],
      [30, () => this.change()],
      [10, () => this.remove()],
      [4, () => this.undo()],
      [12, () => this.useEditor()],
      [app.state.needsAttention.length > 0 ? 35 : 0, () => this.resolve()],
    ])();
  }

  private kind() {
    return this.world.random.weighted([
      [10, 'transactions'],
      [2, 'accounts'],
      [3, 'budget-entries'],
      [1, 'budget-categories'],
      [2, 'typed-prices'],
      [1, 'goal'],
    ]);
  }

  private anyRow(kind: string): any {
    const rows: any[] = [...(this.device.app.records as any)[kind].values()];
    return this.world.random.pick(rows.filter(({ id, isDefault }) => !isDefault || /food|health|leisure/.test(id)));
  }

  private typed(kind: string, on: object = {}): object {
    const { pick, between, chance } = this.world.random;
    const mark = String(this.world.nextMark());
    const accountId = this.anyRow('accounts')?.id;
    const trade = {
      type: pick(['buy', 'buy', 'sell', 'sell']),
      symbol: pick(['ACME', 'ACME', 'BOLT']),
      date: pick(DAYS),
    };
    return {
      transactions: { ...trade, accountId, price: 100, ...on, quantity: between(1, 10), note: mark },
      accounts: { currency: 'USD', ...on, name: mark, archived: chance(0.1) },
      'budget-entries': {
        type: 'expense',
        amount: 5,
        date: DAYS[0],
        accountId,
        categoryId: this.anyRow('budget-categories')?.id,
        ...on,
        memo: mark,
      },
      'budget-categories': { kind: 'expense', ...on, name: mark },
      'typed-prices': { symbol: 'ACME', currency: 'USD', date: pick(DAYS), ...on, price: mark },
      goal: { monthlyContribution: 1, annualReturnPct: 5, targetAmount: mark },
    }[kind]!;
  }

  private async save(action: () => Promise<any>): Promise<any> {
    const { device } = this;
    device.taken = [];
    const result = await action().catch((error) => (error instanceof Killed ? undefined : Promise.reject(error)));
    device.editing = undefined;
    if (device.isDead) return undefined;
    for (const intent of device.taken) intent.told = result.ok ? 'saved' : 'refused';
    this.world.count(result.ok ? 'saved' : device.taken.length > 0 ? 'refused inline' : 'refused on the device');
    return result;
  }

  private add() {
    const kind = this.kind();
    return this.save(() => this.device.app.put(kind, this.typed(kind)));
  }

  private async change() {
    const kind = this.kind();
    const row = this.anyRow(kind);
    if (row) await this.save(() => this.device.app.put(kind, this.typed(kind, row)));
  }

  private async remove() {
    const { app } = this.device;
    const kind = this.kind();
    const record = this.anyRow(kind);
    if (!record) return;
    const { workspace } = app;
    const options = kind === 'budget-categories' ? { reassignTo: this.anyRow(kind).id } : {};
    if ((await this.save(() => app.remove(kind, record.id, options)))?.ok) this.deleted = { kind, record, workspace };
  }

  private async undo() {
    const { deleted, device } = this;
    this.deleted = undefined;
    if (deleted?.workspace === device.app.workspace)
      await this.save(() => device.app.put(deleted.kind, deleted.record));
  }

  /** Opens an editor now, and saves it on a later turn, whatever has happened between. */
  private async useEditor() {
    const { editor, device } = this;
    this.editor = undefined;
    if (editor?.workspace === device.app.workspace) {
      device.editing = { id: editor.id, openedOn: this.editorOpenedOn };
      return this.save(() => editor.save(this.typed(editor.kind, editor.initial)));
    }
    const kind = this.kind();
    const row = this.anyRow(kind);
    if (row) [this.editor, this.editorOpenedOn] = [device.app.edit(kind, { id: row.id }), markOf(row)];
  }

  private async resolve() {
    const { app } = this.device;
    const { local, saver } = app.workspace;
    const { id, edit } = this.world.random.pick(app.state.needsAttention)!;
    const { entry, followers } = local.overlay.refused.find((refused) => refused.entry.id === id)!;
    const canFix = edit.record && edit.kind !== 'profile';
    const choice = this.world.random.pick(['discard', 'retry', canFix ? 'fix' : 'retry']);
    this.world.count(`attention: ${choice}`);
    await this.save(async () => {
      if (choice === 'discard') return saver.discard(id).then(() => ({ ok: true }));
      if (choice === 'retry') return saver.retry(id);
      return app.edit(edit.kind, { fixEditId: id }).save(this.typed(edit.kind, edit.record!));
    });
    if (choice !== 'discard' && this.device.taken.length === 0 && !this.device.isDead) return;
    for (const { editId } of [entry, ...followers]) {
      const intent = this.world.log.intents.get(editId);
      if (intent) intent.resolved = true;
    }
  }
}
