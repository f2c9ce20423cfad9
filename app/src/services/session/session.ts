import { problem, ProblemError, type Credentials, type PasswordChange, type SignInAnswer } from '@fire/core';
import { parseServerAddress } from '../api/address';
import { takeTurns } from '../inTurn';
import { Observable } from '../observable';
import { attempt, type Outcome } from '../outcome';
import type { Platform } from '../platform/types';
import { empty, folderOf, parseStored, type DeviceStore } from '../storage/deviceStore';
import { UserStorage } from '../storage/userStorage';
import { upgradeStorage } from '../storage/version';
import { Workspace, type SignIn } from './workspace';

export interface SessionState {
  phase: 'starting' | 'started' | 'newerStorage';
  /** Undefined while signed out. */
  workspace: Workspace | undefined;
  serverAddress: string;
  email: string | undefined;
  /** The server ended the sign-in. */
  expired: boolean;
}

const ADDRESS_KEY = 'address';
const SIGN_IN_TOPIC = 'sign-in';
const SIGN_OUT_TIMEOUT_MS = 3000;

const isSignIn = ({ token, userId, address, epoch }: Partial<SignIn>) =>
  !!token && !!userId && !!address && Number.isInteger(epoch);

/** Who is signed in on this device, and to which server. */
export class Session {
  readonly state: Observable<SessionState>;
  private readonly store: DeviceStore;
  private readonly inTurn = takeTurns();
  private stopListening: (() => void) | undefined;

  constructor(
    private readonly platform: Platform,
    private readonly onError: (error: unknown) => void,
  ) {
    this.store = folderOf(platform.store, 'fire');
    this.state = new Observable<SessionState>({
      phase: 'starting',
      workspace: undefined,
      serverAddress: platform.defaultAddress,
      email: undefined,
      expired: false,
    });
  }

  start(): Promise<void> {
    return this.inTurn(async () => {
      try {
        if (!(await upgradeStorage(this.store))) return this.state.update({ phase: 'newerStorage' });
        const [address] = await this.store.read([ADDRESS_KEY]);
        if (address) this.state.update({ serverAddress: address });
        const follow = () => void this.inTurn(() => this.followVault()).catch(this.onError);
        this.stopListening = this.platform.tabs.listen(SIGN_IN_TOPIC, follow);
        await this.followVault();
      } catch (error) {
        this.onError(error);
      }
      this.state.update({ phase: 'started' });
    });
  }

  stop(): Promise<void> {
    return this.inTurn(async () => {
      this.stopListening?.();
      this.state.get().workspace?.close();
      this.state.update({ phase: 'starting', workspace: undefined });
    });
  }

  readonly setServerAddress = (text: string): Promise<Outcome> =>
    attempt(async () => {
      const serverAddress = parseServerAddress(text);
      this.state.update({ serverAddress });
      await this.store.write([[ADDRESS_KEY, serverAddress]]).catch(this.onError);
    });

  readonly signUp = (credentials: Credentials) => this.authenticate('/auth/sign-up', credentials);

  readonly signIn = (credentials: Credentials) => this.authenticate('/auth/sign-in', credentials);

  /** The device is cleared even where the server cannot be told. */
  readonly signOut = async (): Promise<void> => {
    const { workspace } = this.state.get();
    if (!workspace) return;
    await this.end(workspace, 'signedOut');
    const request = { method: 'POST', path: '/auth/sign-out', timeoutMs: SIGN_OUT_TIMEOUT_MS } as const;
    await attempt<void>(() => workspace.api.call(request));
  };

  readonly changePassword = (body: PasswordChange): Promise<Outcome> =>
    attempt(async () => void (await this.signedIn().api.call({ method: 'POST', path: '/auth/password', body })));

  readonly deleteData = ({ closeLogin }: { closeLogin: boolean }): Promise<Outcome> =>
    attempt(async () => {
      const workspace = this.signedIn();
      await workspace.api.call({ method: 'DELETE', path: '/me', query: { closeLogin } });
      await this.end(workspace, 'signedOut');
    });

  private signedIn(): Workspace {
    const { workspace } = this.state.get();
    if (!workspace) throw new ProblemError(problem('notSignedIn'));
    return workspace;
  }

  private authenticate(path: string, body: Credentials): Promise<Outcome> {
    return attempt(async () => {
      const address = parseServerAddress(this.state.get().serverAddress);
      const answer = await this.platform.connect(address).call<SignInAnswer>({ method: 'POST', path, body });
      const signIn = { ...answer, address, email: body.email.trim().toLowerCase() };
      if (!isSignIn(signIn)) throw new ProblemError(problem('unknownAnswer', { status: 200 }));
      await this.inTurn(async () => {
        // What is cached may be from before a deletion or a restore, which are what end a sign-in.
        await new UserStorage(this.store, address, signIn.userId).clearCaches();
        await this.platform.vault.write(JSON.stringify(signIn));
        this.platform.tabs.announce(SIGN_IN_TOPIC);
        await this.switchTo(signIn);
      });
    });
  }

  private async storedSignIn(): Promise<SignIn | undefined> {
    return parseStored<SignIn>(await this.platform.vault.read(), isSignIn);
  }

  private async followVault() {
    const signIn = await this.storedSignIn();
    if (signIn?.token !== this.state.get().workspace?.signIn.token) await this.switchTo(signIn);
  }

  private async switchTo(signIn: SignIn | undefined) {
    this.state.get().workspace?.close();
    this.state.update({ workspace: undefined });
    if (!signIn) return;
    const workspace: Workspace = new Workspace({ ...this.platform, store: this.store }, signIn, {
      onEnded: (reason) => void this.end(workspace, reason).catch(this.onError),
      onError: this.onError,
    });
    await workspace.open();
    this.state.update({ workspace, serverAddress: signIn.address, email: signIn.email, expired: false });
  }

  /** After a 401 the queue stays, under its user's name. The records go, as the cause may be their deletion. */
  private end(workspace: Workspace, reason: 'signedOut' | 'notSignedIn' | 'dataDeleted'): Promise<void> {
    workspace.close();
    return this.inTurn(async () => {
      const current = this.state.get().workspace;
      // A late answer to an earlier sign-in says nothing about this one, or about one that is already over.
      if (current !== workspace && (current || reason !== 'signedOut')) return;
      const expired = reason !== 'signedOut';
      if ((await this.storedSignIn())?.token === workspace.signIn.token) await this.platform.vault.clear();
      this.platform.tabs.announce(SIGN_IN_TOPIC);
      await workspace.storage.clearCaches();
      if (reason !== 'notSignedIn') await empty(workspace.storage.queue);
      this.state.update({ workspace: undefined, expired, email: expired ? workspace.signIn.email : undefined });
    });
  }
}
