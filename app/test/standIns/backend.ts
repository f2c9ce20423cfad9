import {
  byDate,
  effectsOf,
  fieldProblem,
  KINDS,
  latestDayOnEarth,
  parseRecord,
  problem,
  withinRange,
} from '@fire/core';
import { ProblemError, refusalOf, stalenessOf } from '@fire/core';
import type { Credentials, EditAnswer, EditRequest, Problem, SignInAnswer } from '@fire/core';
import { ApiError, type Api, type ApiRequest } from '../../src/services/api/client';
import { Replica } from '../../src/services/sync/replica';
import { StandInMarket } from './market';

class StoredUser {
  epoch = 0;
  revision = 0;
  readonly rows = new Replica();
  readonly outcomes = new Map<string, EditAnswer | ApiError>();

  constructor(
    readonly id: string,
    public password: string,
  ) {}

  changesSince(since: number) {
    const changes = this.rows.rows().filter(({ kind, revision }) => revision > since && !KINDS[kind].fetchedApart);
    return { epoch: this.epoch, revision: this.revision, more: false, changes };
  }

  apply(request: EditRequest): EditAnswer | ApiError {
    const { records } = this.rows;
    const { kind, id, record, baseRevision } = request;
    try {
      if (record) parseRecord(kind, record, { latestDay: latestDayOnEarth(new Date()) });
    } catch (error) {
      return new ApiError(400, (error as ProblemError).problem);
    }
    const revision = this.rows.revisionOf(kind, id);
    const stored = revision === null ? undefined : { revision, deleted: !records[kind].has(id) };
    const stale = stalenessOf(request, baseRevision, stored);
    const refusal = stale ?? refusalOf(records, request);
    if (refusal) return new ApiError(stale ? 409 : 422, refusal);
    const changes = effectsOf(records, request).map((change) => ({ ...change, revision: ++this.revision }));
    this.rows.merge(changes, records);
    return { changes };
  }
}

const overTheWire = (value: unknown) => (value === undefined ? undefined : JSON.parse(JSON.stringify(value)));

/** The API in memory, on core's rules, behind the interface of the HTTP client. */
export class StandInBackend {
  delayMs = 0;
  offline = false;
  /** Every call gets a 500. */
  failing = false;
  /** Every edit gets this, as a 422. */
  refusal: Problem | undefined;
  private readonly users = new Map<string, StoredUser>();
  private readonly tokens = new Map<string, StoredUser>();
  private made = 0;

  constructor(private readonly market = new StandInMarket()) {}

  readonly connect = (_address: string, token?: string): Api => ({
    call: async (request) => {
      if (this.offline) throw new ApiError();
      if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
      if (this.failing) throw new ApiError(500, problem('serverError'));
      return overTheWire(this.answer(overTheWire(request), token ?? ''));
    },
  });

  recordsOf(email: string) {
    return this.users.get(email)!.rows.records;
  }

  /** Makes every signed-in device's next call a 401. */
  endSignIns(keeps: (token: string, user: StoredUser) => boolean = () => false) {
    for (const [token, user] of this.tokens) if (!keeps(token, user)) this.tokens.delete(token);
  }

  private answer({ method = 'GET', path, ...request }: ApiRequest, token: string): unknown {
    const { body, query = {} } = request as any;
    if (path === '/auth/sign-up') return this.signUp(body);
    if (path === '/auth/sign-in') return this.signIn(body);
    const user = this.tokens.get(token);
    if (!user) throw new ApiError(401, problem('notSignedIn'));
    switch (`${method} ${path}`) {
      case 'POST /auth/sign-out':
        return void this.tokens.delete(token);
      case 'POST /auth/password':
        if (body.currentPassword !== user.password) {
          throw new ApiError(422, fieldProblem('currentPassword', 'wrongPassword'));
        }
        user.password = body.newPassword;
        return this.endSignIns((other, owner) => other === token || owner !== user);
      case 'DELETE /me':
        return this.deleteData(user, query.closeLogin);
      case 'GET /changes':
        return user.changesSince(query.since);
      case 'POST /edits':
        return this.edit(user, body);
      case 'GET /snapshots': {
        const snapshots = withinRange([...user.rows.records.snapshots.values()].sort(byDate), query);
        const revisionOf = (id: string) => user.rows.revisionOf('snapshots', id);
        return { items: snapshots.map((item) => ({ ...item, userId: user.id, revision: revisionOf(item.id) })) };
      }
    }
    const answer = this.market.answer(path, query);
    if (answer === undefined) throw new ApiError(404, problem('notFound'));
    return answer;
  }

  private signUp(credentials: Credentials): SignInAnswer {
    if (this.users.has(credentials.email)) throw new ApiError(409, fieldProblem('email', 'emailTaken'));
    this.users.set(credentials.email, new StoredUser(`user-${++this.made}`, credentials.password));
    return this.signIn(credentials);
  }

  private signIn({ email, password }: Credentials): SignInAnswer {
    const user = this.users.get(email);
    if (user?.password !== password) throw new ApiError(401, problem('wrongCredentials'));
    const token = `token-${++this.made}`;
    this.tokens.set(token, user);
    return { token, userId: user.id, epoch: user.epoch };
  }

  private edit(user: StoredUser, request: EditRequest): EditAnswer {
    if (request.epoch !== user.epoch) throw new ApiError(409, problem('dataDeleted'));
    const outcome =
      user.outcomes.get(request.editId) ?? (this.refusal ? new ApiError(422, this.refusal) : user.apply(request));
    user.outcomes.set(request.editId, outcome);
    if (outcome instanceof ApiError) throw outcome;
    return outcome;
  }

  private deleteData(user: StoredUser, closeLogin: boolean) {
    user.epoch += 1;
    user.rows.reset();
    user.outcomes.clear();
    this.endSignIns((_token, owner) => owner !== user);
    for (const [email, owner] of this.users) if (closeLogin && owner === user) this.users.delete(email);
  }
}
