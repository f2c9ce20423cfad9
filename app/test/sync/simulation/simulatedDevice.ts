import type { EditRequest } from '@fire/core';
import { TEST_START } from '../../../../server/test/support';
import { ApiError, type ApiRequest } from '../../../src/services/api/client';
import type { Workspace } from '../../../src/services/session/workspace';
import { App, TestDevice } from '../support';
import { markOf, type Intent } from './serverLog';
import type { World } from './world';

export class Killed extends Error {}

const HOUR_MS = 3_600_000;

/** The app's real services on a device with a bad network, a wrong clock and a habit of dying. */
export class SimulatedDevice {
  app!: App;
  offline = false;
  /** The app dies at its n-th touch of the disk or the network from now. */
  touchesLeft = Infinity;
  /** The edits of the save under way. */
  taken: Intent[] = [];
  /** Set while an editor saves: the mark of the version that it shows. */
  editing: { id: string; openedOn: string | undefined } | undefined;
  private readonly device: TestDevice;
  private readonly watched = new WeakSet<Workspace>();
  private run = { isDead: false };

  constructor(
    private readonly world: World,
    name: string,
  ) {
    let ids = 0;
    this.device = new TestDevice(world.server);
    this.device.newId = () => `${name}-${++ids}`;
    this.device.wire = (request, deliver) => this.carry(request, deliver);
  }

  get isDead() {
    return this.run.isDead;
  }

  setClock(hoursWrong: number) {
    this.device.now = () => new Date(Date.parse(TEST_START) + hoursWrong * HOUR_MS);
  }

  async restart() {
    this.run.isDead = true;
    await this.app?.session.stop();
    const run = (this.run = { isDead: false });
    this.touchesLeft = Infinity;
    const mortal =
      (call: (...args: any[]) => Promise<any>) =>
      async (...args: any[]) => {
        if (run.isDead || --this.touchesLeft < 0) run.isDead = true;
        if (run.isDead) throw new Killed();
        return call(...args);
      };
    const { store, connect, ...platform } = this.device.platform();
    // Like iOS, this disk does not write several keys at once: death can come between any two.
    const oneByOne = (call: (items: any[]) => Promise<void>) => async (items: readonly any[]) => {
      for (const item of items) await mortal(call)([item]);
    };
    this.app = new App({
      ...platform,
      store: {
        keys: mortal(store.keys),
        read: mortal(store.read),
        write: oneByOne(store.write),
        remove: oneByOne(store.remove),
      },
      connect: (address, token) => ({ call: mortal(connect(address, token).call) }),
    });
    this.app.session.state.subscribe(() => this.watch(this.app.workspace));
    await this.app.session.start();
  }

  /** Resolves when the app has nothing under way. */
  async settle() {
    await this.app.sync();
    if (this.isDead) await this.restart().then(() => this.app.sync());
  }

  /** Notes each edit as it enters the queue, and follows it through a change of its id. */
  private watch(workspace: Workspace | undefined) {
    if (!workspace || this.watched.has(workspace)) return;
    this.watched.add(workspace);
    const { local } = workspace;
    const { intents } = this.world.log;
    const [enqueue, amend] = [local.enqueue.bind(local), local.amend.bind(local)];
    local.enqueue = async (...args) => {
      const shown = local.state.get().records;
      const entries = await enqueue(...args);
      this.taken = entries.map(({ editId, edit, epoch }) => {
        const openedOn = this.editing?.id === edit.id ? this.editing.openedOn : markOf(shown[edit.kind].get(edit.id));
        const intent: Intent = { edit, epoch, openedOn, revisions: new Set() };
        intents.set(editId, intent);
        return intent;
      });
      return entries;
    };
    local.amend = (entry, change) => {
      if (change.editId && intents.has(entry.editId)) intents.set(change.editId, intents.get(entry.editId)!);
      return amend(entry, change);
    };
  }

  private async carry(request: ApiRequest, deliver: () => Promise<any>) {
    const { world } = this;
    const isEdit = request.path === '/edits';
    // Market data plays no part here, and its calls run beside the sync, which would make a seed unrepeatable.
    if (!isEdit && !/^\/(changes|auth|me)/.test(request.path)) return [];
    if (this.offline) throw new ApiError();
    const logged = async () => {
      const answer = await deliver();
      if (isEdit) world.log.accepted(request.body as EditRequest, answer);
      return answer;
    };
    if (world.isCalm || !(isEdit || request.path === '/changes')) return logged();

    const lost = async () => Promise.reject(new ApiError());
    const [fault, outcome] = world.random.weighted<[string, () => Promise<unknown>]>([
      [72, ['delivered', logged]],
      [4, ['lost request', lost]],
      [
        6,
        [
          'lost answer',
          () => logged().then(lost, (error) => (error instanceof ApiError ? lost() : Promise.reject(error))),
        ],
      ],
      [3, ['late request', () => (world.inFlight.push(logged), lost())]],
      [4, ['repeat', () => logged().then(logged)]],
      [3, ['5xx', async () => Promise.reject(new ApiError(world.random.pick([408, 429, 500, 503])))]],
      [2, ['5xx after the write', () => logged().then(() => Promise.reject(new ApiError(502)))]],
      [5, ['overtaken', () => world.interrupt(this).then(logged)]],
      [1, ['401', () => world.endSignIn(this).then(logged)]],
    ]);
    world.count(fault);
    return outcome();
  }
}
