import { KINDS, problem, ProblemError, SINGLETON_ID } from '@fire/core';
import type { Kind, Problem, RecordSet, RecordTypes } from '@fire/core';
import { attempt } from '../outcome';
import type { Workspace } from '../session/workspace';
import { sameContent } from './content';
import { editOfDraft, type Draft, type RemovalOptions } from './drafts';
import type { SaveResult } from './saver';

export interface EditorParams {
  id?: string;
  fixEditId?: string;
}

/** Other rows that are saved together with the editor's own. */
export interface Companions {
  before?: readonly Draft[];
  after?: readonly Draft[];
}

/** One open editor. It remembers the row that it opened on, so a sync in the background cannot mask a stale copy. */
export class RecordEditor<K extends Kind> {
  readonly id: string;
  readonly initial: RecordTypes[K] | undefined;
  readonly isNew: boolean;
  readonly missing: boolean;
  readonly refusal: Problem | undefined;
  private replaces: string | undefined;
  private readonly withHolding: boolean | undefined;
  /** The versions of the row that the user knows of: the one opened, and those saved or warned of here. */
  private readonly known: unknown[];

  constructor(
    private readonly workspace: Workspace,
    private readonly kind: K,
    { id, fixEditId }: EditorParams = {},
  ) {
    const { records, needsAttention } = workspace.local.state.get();
    const fixing = needsAttention
      .filter((item) => 'edit' in item)
      .find(({ id, edit }) => id === fixEditId && edit.kind === kind);
    this.id = fixing?.edit.id ?? id ?? (KINDS[kind].singleton ? SINGLETON_ID : workspace.platform.newId());
    const stored = this.rowIn(records);
    this.initial = (fixing?.edit.record as RecordTypes[K] | undefined) ?? stored;
    this.isNew = !stored;
    this.missing = fixEditId ? !fixing : id !== undefined && !stored;
    this.refusal = fixing?.problem;
    this.replaces = fixing?.id;
    this.withHolding = fixing?.edit.withHolding;
    this.known = [fixing ? fixing.madeOn : stored];
  }

  readonly save = async (input: object, { before = [], after = [] }: Companions = {}): Promise<SaveResult> => {
    const { kind, id, initial, workspace } = this;
    const createdAt = initial && 'createdAt' in initial ? initial.createdAt : undefined;
    const draft = { kind, input: { createdAt, ...input, id } };
    const parsed = await attempt(async () => editOfDraft(this.records, draft, workspace.platform));
    if (!parsed.ok) return parsed;
    const movedFrom = parsed.id !== id && this.rowIn(this.records) ? [{ kind, remove: id, movedTo: parsed.id }] : [];
    this.known.push(parsed.record);
    const own = { kind, input: parsed.record!, withHolding: this.withHolding };
    return this.submit([...before, own, ...movedFrom, ...after], false);
  };

  readonly remove = (options?: RemovalOptions): Promise<SaveResult> =>
    this.submit([{ kind: this.kind, remove: this.id, ...options }], true);

  private get records(): RecordSet {
    return this.workspace.local.state.get().records;
  }

  private rowIn(records: RecordSet): RecordTypes[K] | undefined {
    return records[this.kind].get(this.id) as RecordTypes[K] | undefined;
  }

  private knows(row: unknown): boolean {
    return this.known.some((version) => sameContent(version, row));
  }

  private async submit(drafts: readonly Draft[], isRemoval: boolean): Promise<SaveResult> {
    const result = await this.workspace.saver.save(drafts, {
      replaces: this.replaces,
      precondition: (records) => {
        const row = this.rowIn(records);
        if (this.knows(row) || (isRemoval && !row)) return;
        throw new ProblemError(problem(row ? 'staleCopy' : 'deletedElsewhere'));
      },
    });
    if (result.ok || result.problem.code === 'alreadyResolved') this.replaces = undefined;
    if (result.ok || result.problem.code !== 'staleCopy') return result;
    // The form still holds the user's values. Once told, they may choose to save them over the other version.
    this.known.push(this.rowIn(this.records));
    return { ok: false, problem: problem('changedWhileOpen') };
  }
}
