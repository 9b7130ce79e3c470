import { createStore } from 'zustand/vanilla';
import { Refusal } from '@salon/core/refusal';
import type { Tokens } from '@salon/core/contract/auth';
import { Account } from '@/offline/account';
import type { Device } from '@/offline/device';
import { SESSION_KEY } from '@/offline/kept-values';
import { KEY_MISSING, startAfresh, unlock } from '@/offline/unlock';
import { shelves, Vault, wipeCaches } from '@/offline/vault';
import type { Profile } from '@/offline/view';
import { authorizedCall } from './authorized-call';
import { Connection } from './connection';
import { IdleClock } from './idle-clock';
import type { Output } from './route-types';
import { parseServerAddress } from './server-address';
import type { Call } from './transport';

const SERVER_KEY = 'server-url';
const SIGN_OUT_PATIENCE_MS = 5_000;

export interface ServerDefaults {
  url: string;
  /** False in a browser, where the server is the one that served the page. */
  editable: boolean;
  allowHttp: boolean;
}

export interface SessionState {
  restoring: boolean;
  serverUrl: string;
  user: { account: Account; profile: Profile; centerId: string | null } | null;
  /** Why the last session ended, when it was not by choice. */
  notice: string | null;
  locked: boolean;
}

export interface SignInRequest {
  username: string;
  password: string;
  serverUrl?: string;
}

type Saved = Tokens & { userId: string };
type SavedUser = { profile: Profile; centerId: string | null };

/** Who is signed in on this device, from launch to sign-out. */
export class Session {
  readonly state;
  readonly connection: Connection;
  /** Calls a route as whoever is signed in. */
  call: Call;
  private saved: Saved | null = null;
  private readonly idle: IdleClock;

  constructor(
    readonly device: Device,
    readonly server: ServerDefaults,
    transport: (serverUrl: () => string) => Call,
  ) {
    this.state = createStore<SessionState>(() => ({
      restoring: true,
      serverUrl: server.url,
      user: null,
      notice: null,
      locked: false,
    }));
    this.connection = new Connection(transport(() => this.state.getState().serverUrl));
    this.idle = new IdleClock(device);
    this.call = this.callAs(null);
  }

  /** Needs no network. Whatever goes wrong, Sign-in appears and nothing stored is touched. */
  async restore(): Promise<void> {
    const { storage, secureStore } = this.device;
    try {
      const serverUrl = this.server.editable && (await storage.get(SERVER_KEY));
      if (serverUrl) this.state.setState({ serverUrl });
      const saved = JSON.parse((await secureStore.get(SESSION_KEY)) ?? 'null') as Saved | null;
      if (!saved) return;
      await this.idle.load();
      this.saved = saved;
      if (await this.expireIfIdle()) return;
      await this.unlock();
      await wipeCaches(this.device, shelves.cache);
      const user = await new Vault(this.device, saved.userId).get<SavedUser>('kept', SESSION_KEY);
      if (user) await this.enter(user);
    } catch (error) {
      console.warn('The session could not be restored', error);
      this.saved = null;
    } finally {
      this.state.setState({ restoring: false });
    }
  }

  private async setServerUrl(typed: string): Promise<void> {
    if (!this.server.editable) return;
    const serverUrl = parseServerAddress(typed, this.server.allowHttp);
    this.state.setState({ serverUrl });
    await this.device.storage.set(SERVER_KEY, serverUrl);
  }

  readonly signIn = async ({ serverUrl, ...body }: SignInRequest): Promise<void> => {
    await this.setServerUrl(serverUrl ?? this.state.getState().serverUrl);
    const { accessToken, refreshToken, employee } = (await this.call('signIn', {
      body,
    })) as Output<'signIn'>;
    const headers = { Authorization: `Bearer ${accessToken}` };
    const profile = (await this.connection.call('getWorkplace', {}, { headers })) as Profile;
    await this.unlock();
    await wipeCaches(this.device);
    await this.idle.touch();
    await this.keep({ accessToken, refreshToken, userId: employee.id });
    // An only center counts as chosen, so that joining a second does not interrupt the work.
    const [first, second] = profile.centers;
    const user = { profile, centerId: first && !second ? first.id : null };
    // A full device must still let its user in, to send what waits and so make room.
    await new Vault(this.device, employee.id)
      .set('kept', SESSION_KEY, user)
      .catch((error: unknown) => console.warn('The sign-in will not outlast a restart', error));
    await this.enter(user);
  };

  readonly chooseCenter = (centerId: string): Promise<void> => this.updateUser({ centerId });

  readonly signOut = async (): Promise<void> => {
    await this.state.getState().user?.account.sender.flushWithin(SIGN_OUT_PATIENCE_MS);
    const refreshToken = this.saved?.refreshToken;
    await this.leave(null);
    // Out of reach, the server's copy of the session ends by itself after the idle limit.
    if (refreshToken) void Promise.allSettled([this.call('signOut', { body: { refreshToken } })]);
  };

  readonly eraseDevice = async (): Promise<void> => {
    await startAfresh(this.device);
    this.state.setState({ locked: false });
  };

  /** The app is back in the foreground. */
  async wake(): Promise<void> {
    if (await this.expireIfIdle()) return;
    await this.connection.probe();
    await this.state.getState().user?.account.sender.flush();
  }

  /** Lets go of the device's storage and leaves it as it is, for another tab or the next launch. */
  async suspend(): Promise<void> {
    const account = this.state.getState().user?.account;
    this.saved = null;
    this.state.setState({ user: null, restoring: true });
    await account?.close();
  }

  /** Only a touch keeps a session alive, and one that comes too late ends it. */
  readonly touch = async (): Promise<void> => {
    if (this.saved && !(await this.expireIfIdle())) await this.idle.touch();
  };

  async expireIfIdle(): Promise<boolean> {
    if (!this.saved || !this.idle.hasRunOut) return false;
    await this.leave('You were signed out after 12 hours without use');
    return true;
  }

  /** An access token that the server has just accepted. */
  async freshToken(): Promise<string> {
    await this.call('getBusiness');
    return this.saved?.accessToken ?? '';
  }

  async updateUser(update: Partial<SavedUser>): Promise<void> {
    const { user } = this.state.getState();
    if (!user) return;
    const { account, profile, centerId } = { ...user, ...update };
    account.profile = profile;
    this.state.setState({ user: { account, profile, centerId } });
    await account.vault.set('kept', SESSION_KEY, { profile, centerId });
  }

  private async unlock(): Promise<void> {
    try {
      await unlock(this.device);
      this.state.setState({ locked: false });
    } catch (error) {
      this.state.setState({ locked: error instanceof Refusal && error.code === KEY_MISSING });
      throw error;
    }
  }

  /** Bound to one user, so that a late retry never goes out under the next user's token. */
  private callAs(userId: string | null): Call {
    return authorizedCall(this.connection.call, {
      tokens: () => (this.saved?.userId === userId ? this.saved : null),
      renewed: (tokens) => this.keep({ ...tokens, userId: userId ?? '' }),
      ended: (reason) => void this.leave(reason.message),
      idleSeconds: () => Math.round(this.idle.idleMs / 1000),
    });
  }

  private keep(saved: Saved): Promise<void> {
    this.saved = saved;
    return this.device.secureStore.set(SESSION_KEY, JSON.stringify(saved));
  }

  private async enter({ profile, centerId }: SavedUser): Promise<void> {
    this.call = this.callAs(profile.employee.id);
    const account = new Account(this.device, this.call, this.connection, profile);
    await account.open(centerId);
    this.state.setState({ user: { account, profile, centerId }, notice: null });
  }

  /** Wipes the tokens and the cache. Unsent changes stay for their author. */
  private async leave(notice: string | null): Promise<void> {
    const account = this.state.getState().user?.account;
    const vault = this.saved && new Vault(this.device, this.saved.userId);
    this.saved = null;
    this.state.setState({ user: null, notice });
    await account?.close();
    await Promise.all([
      this.device.secureStore.remove(SESSION_KEY),
      wipeCaches(this.device),
      vault?.remove('kept', [SESSION_KEY]),
    ]);
  }
}
