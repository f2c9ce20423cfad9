import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { PASSWORD, startTestServer, TEST_START, type TestServer } from '../../../server/test/support';
import { ApiError, type Api, type ApiRequest } from '../../src/services/api/client';
import type { Platform } from '../../src/services/platform/types';
import { Session } from '../../src/services/session/session';
import { RecordEditor } from '../../src/services/sync/recordEditor';
import { StandInDevice } from '../standIns/device';

/** The real server behind the app's API interface, without a socket. */
export function apiOf(server: TestServer, token?: string): Api {
  const client = token ? server.withToken(token) : server.anonymous;
  return {
    async call({ method = 'GET', path, query = {}, body }) {
      const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
      const answer = await client.send(method, `${path}?${search}`, body);
      if (answer.status >= 300) throw new ApiError(answer.status, answer.body);
      return answer.body;
    },
  };
}

/** Stands between a device and the server: it may deliver a request, more than once or not at all. */
export type Wire = (request: ApiRequest, deliver: () => Promise<any>) => Promise<any>;

export const working: Wire = (_request, deliver) => deliver();
export const down: Wire = () => Promise.reject(new ApiError());
export const forEdits =
  (wire: Wire): Wire =>
  (request, deliver) =>
    request.path === '/edits' ? wire(request, deliver) : deliver();
export const answering = (status: number, body?: unknown) => forEdits(() => Promise.reject(new ApiError(status, body)));
export const losingAnswers = forEdits((request, deliver) => deliver().then(() => down(request, deliver)));

/** A device whose timers fire only when the test says so. */
export class TestDevice extends StandInDevice {
  wire = working;
  readonly requests: ApiRequest[] = [];
  readonly timers = new Set<{ ms: number; task: () => void }>();

  constructor(public server: TestServer) {
    super((_address, token) => ({
      call: (request) => {
        this.requests.push(request);
        return this.wire(request, () => apiOf(this.server, token).call(request));
      },
    }));
    this.now = () => new Date(TEST_START);
    this.after = (ms, task) => {
      const timer = { ms, task };
      this.timers.add(timer);
      return () => this.timers.delete(timer);
    };
  }

  get pendingDelays() {
    return [...this.timers].map(({ ms }) => ms);
  }

  fireTimers() {
    for (const timer of [...this.timers]) if (this.timers.delete(timer)) timer.task();
  }
}

/** One run of the app, or one tab. */
export class App {
  readonly session: Session;
  readonly faults: unknown[] = [];

  constructor(platform: Platform) {
    this.session = new Session(platform, (error) => this.faults.push(error));
  }

  get workspace() {
    return this.session.state.get().workspace!;
  }
  get state() {
    return this.workspace.local.state.get();
  }
  get records() {
    return this.state.records;
  }
  get online() {
    return this.workspace.syncer.connection.get().online;
  }

  put = (kind: any, input: object) => this.workspace.saver.save([{ kind, input }]);
  remove = (kind: any, id: string, options = {}) => this.workspace.saver.save([{ kind, remove: id, ...options }]);
  edit = (kind: any, params?: object) => new RecordEditor<any>(this.workspace, kind, params);
  signIn = (email: string) => this.session.signIn({ email, password: PASSWORD });

  /** Also waits for the end of a sign-in that the round brings about. */
  async sync() {
    await this.workspace?.syncer.sync();
    await new Promise(setImmediate);
  }
}

export async function launch(device: StandInDevice): Promise<App> {
  const app = new App(device.platform());
  onTestFinished(() => app.session.stop());
  await app.session.start();
  await app.sync();
  return app;
}

export async function restart(app: App, device: StandInDevice): Promise<App> {
  await app.session.stop();
  return launch(device);
}

export async function signedIn(server: TestServer, email: string) {
  const device = new TestDevice(server);
  const app = await launch(device);
  await app.signIn(email);
  await app.sync();
  return {
    app,
    device,
    async connect(wire = working) {
      device.wire = wire;
      await app.sync();
    },
  };
}

export function sharedServer(): () => TestServer {
  let server: TestServer;
  beforeAll(async () => void (server = await startTestServer()));
  afterAll(() => server.close());
  return () => server;
}

/** A user whose account `main` holds 10 ACME, bought as transaction `first`, signed in on two devices. */
export async function household(server: TestServer) {
  const user = await server.signUp();
  await user.put('/accounts/main', { name: 'Main', currency: 'USD' });
  await user.put('/transactions/first', trade('buy', 10));
  return {
    user,
    phone: await signedIn(server, user.email),
    laptop: await signedIn(server, user.email),
    onServer: async (kind: string): Promise<any[]> => (await user.get(`/${kind}`)).body.items,
  };
}

export const trade = (type: string, quantity: number, fields = {}) => ({
  type,
  accountId: 'main',
  symbol: 'ACME',
  date: type === 'buy' ? '2026-01-05' : '2026-02-05',
  quantity,
  price: 100,
  ...fields,
});
