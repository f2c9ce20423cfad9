import { applyChanges, buildLedger, NO_RECORDS } from '@fire/core';
import { expect } from 'vitest';
import { allChanges, type TestServer } from '../../../../server/test/support';
import { ApiError } from '../../../src/services/api/client';
import { Random } from './random';
import { markOf, ServerLog } from './serverLog';
import { Killed, SimulatedDevice } from './simulatedDevice';
import { SimulatedUser } from './user';

const TURNS = 90;

/** One user's three devices and everything that goes wrong between them and the server, from one seed. */
export class World {
  readonly random: Random;
  readonly log = new ServerLog();
  /** Requests that their sender has given up on, and that the server will yet receive. */
  readonly inFlight: (() => Promise<unknown>)[] = [];
  email = '';
  /** No more faults. */
  isCalm = true;
  private readonly users: SimulatedUser[];
  private readonly busy = new Set<SimulatedDevice>();
  private readonly broken: unknown[] = [];
  private marks = 1000;

  constructor(
    readonly server: TestServer,
    seed: number,
    readonly count: (event: string) => void,
  ) {
    this.random = new Random(seed);
    this.users = ['a', 'b', 'c'].map((name) => new SimulatedUser(this, new SimulatedDevice(this, name)));
  }

  nextMark = () => ++this.marks;

  async play() {
    ({ email: this.email } = await this.server.signUp({ baseCurrency: null }));
    for (const { device } of this.users) await device.restart();
    this.isCalm = false;
    for (let turn = 0; turn < TURNS; turn++) await this.turn(this.random.pick(this.users)!);
    await this.calmDown();
    await this.check();
    for (const { device } of this.users) await device.app.session.stop();
  }

  /** Another device acts while this one's request is on its way. */
  async interrupt(waiting: SimulatedDevice) {
    const user = this.random.pick(this.users.filter(({ device }) => device !== waiting && !this.busy.has(device)));
    if (user) await this.turn(user).catch((error) => this.broken.push(error));
  }

  async endSignIn({ app }: SimulatedDevice) {
    if (app.workspace) await this.server.withToken(app.workspace.signIn.token).post('/auth/sign-out');
  }

  private async turn(user: SimulatedUser) {
    const { device } = user;
    const { random } = this;
    this.busy.add(device);
    const [event, happen] = random.weighted<[string, () => unknown]>([
      [74, ['turn', () => user.act()]],
      [13, ['network change', () => (device.offline = !device.offline && random.chance(0.8))]],
      [3, ['restart', () => device.restart()]],
      [7, ['killed midway', () => ((device.touchesLeft = random.between(0, 25)), user.act())]],
      [3, ['wrong clock', () => device.setClock(random.between(-2000, 2000))]],
      [4, ['late delivery', () => this.deliverLate()]],
      [0.4, ['data deleted', () => this.deleteData(device)]],
    ]);
    this.count(event);
    await Promise.resolve(happen()).catch((error) => error instanceof Killed || Promise.reject(error));
    await device.settle();
    device.touchesLeft = Infinity;
    this.busy.delete(device);
    this.checkFaults(device);
  }

  private async deliverLate() {
    await this.inFlight
      .shift()?.()
      .catch((error) => error instanceof ApiError || Promise.reject(error));
  }

  private async deleteData({ app }: SimulatedDevice) {
    if (app.workspace && (await app.session.deleteData({ closeLogin: false })).ok) this.log.dataDeleted();
  }

  private async calmDown() {
    this.isCalm = true;
    while (this.inFlight.length > 0) await this.deliverLate();
    // A round can end in a 401, release an edit that waited, or bring news to the others, so several are needed.
    for (let pass = 0; pass < 4; pass++) {
      for (const { device } of this.users) {
        device.offline = false;
        if (!device.app.workspace) await device.app.signIn(this.email);
        await device.settle();
      }
    }
  }

  /** A failed expectation inside a request reaches the app as a fault, so it is collected from there. */
  private checkFaults({ app }: SimulatedDevice) {
    const [fault] = [...this.broken, ...app.faults.filter((error) => !(error instanceof Killed))];
    if (fault) throw fault;
  }

  private async check() {
    const { changes } = await allChanges(await this.server.signIn(this.email));
    const onServer = applyChanges(NO_RECORDS, changes);
    expect(buildLedger(onServer.transactions.values()).positions.flatMap(({ oversells }) => oversells)).toEqual([]);

    const shown = new Set();
    for (const { device } of this.users) {
      this.checkFaults(device);
      expect(device.app.records, 'a device differs from the server').toEqual(onServer);
      device.offline = true;
      await device.restart();
      expect(device.app.records, 'a disk differs from the server').toEqual(onServer);
      const { sendable, refused, waiting } = device.app.workspace.local.overlay;
      expect(sendable).toEqual([]);
      expect(device.app.state.needsAttention).toHaveLength(refused.length);
      for (const { editId } of [...refused.map(({ entry }) => entry), ...waiting])
        shown.add(this.log.intents.get(editId));
    }

    for (const intent of new Set(this.log.intents.values())) {
      const { edit, epoch, told, resolved, overtaken, revisions } = intent;
      const label = JSON.stringify(edit);
      expect(revisions.size, `applied twice: ${label}`).toBeLessThanOrEqual(1);
      if (told === 'refused') expect(revisions.size, `applied though refused: ${label}`).toBe(0);
      if (told !== 'saved' || epoch < this.log.epoch) continue;
      // The same result may have come from elsewhere, as when two devices delete one row, or undo that.
      const isApplied =
        revisions.size === 1 || (edit.record ? this.log.appliedMarks.has(markOf(edit.record)) : overtaken);
      const fate = isApplied ? 'applied' : resolved || shown.has(intent) ? 'shown' : 'lost';
      expect(fate, label).not.toBe('lost');
      this.count(`saved and ${fate}`);
    }
  }
}
