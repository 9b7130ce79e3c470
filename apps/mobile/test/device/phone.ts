import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { Refusal } from '@salon/core/refusal';
import { TEST_PASSWORD } from '@salon/sandbox/small-salon';
import { onTestFinished } from 'vitest';
import type { Device } from '@/offline/device';
import { keyOf } from '@/offline/read-cache';
import { NoAnswer } from '@/services/errors';
import { Session } from '@/services/session';
import { createTransport } from '@/services/transport';

export type Fault = 'dropped' | 'replyLost' | 500 | 503 | 429 | 408 | undefined;

/** The app's real data layer over storage in memory, with a network that a test can spoil. */
export class Phone {
  readonly stored = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  readonly files = new Map<string, Uint8Array>();
  readonly sent: { name: string; input: unknown }[] = [];
  capacity = Infinity;
  clockOffsetMs = 0;
  airplaneMode = false;
  /** Decides the fate of each request. It may also hold one up. */
  fault: (name: string, input) => Fault | Promise<Fault> = () => undefined;
  /** Runs between the server's answer and the app's hearing of it. */
  beforeReply: (name: string) => unknown = () => undefined;
  session!: Session;
  device!: Device;
  private launches = 0;

  constructor(private readonly serverUrl: string) {
    onTestFinished(() => this.session.suspend());
  }

  static async signedIn(serverUrl: string, user: { username: string }) {
    const phone = new Phone(serverUrl);
    await phone.launch();
    await phone.signIn(user);
    return phone;
  }

  get account() {
    return this.session.state.getState().user!.account;
  }

  get changes() {
    return this.account.outbox.changes;
  }

  signIn({ username }) {
    return this.session.signIn({ username, password: TEST_PASSWORD });
  }

  /** Kills the app wherever it is, and starts it again. The dead one can no longer write or send. */
  async launch(prepare?: (device: Device) => void) {
    const launch = ++this.launches;
    void this.session?.suspend();
    const alive =
      <Args extends unknown[], Result>(step: (...args: Args) => Result) =>
      async (...args: Args) =>
        launch === this.launches ? step(...args) : new Promise<never>(() => {});
    this.device = this.deviceOf(alive);
    prepare?.(this.device);
    const defaults = { url: this.serverUrl, editable: false, allowHttp: true };
    this.session = new Session(this.device, defaults, (url) =>
      alive(this.spoiled(createTransport(url))),
    );
    if (this.airplaneMode) this.session.connection.networkChanged(false);
    await this.session.restore();
    await this.session.state.getState().user?.account.disk.whenRestored();
  }

  goOffline() {
    this.airplaneMode = true;
    this.session.connection.networkChanged(false);
  }

  /** One round of sending, as when a probe is answered or a retry falls due. */
  async reconnect() {
    this.airplaneMode = false;
    this.session.connection.networkChanged(true);
    await this.session.call('health').catch(() => undefined);
    await this.session.state.getState().user?.account.sender.flush();
  }

  async read(name, input = {}) {
    await this.account.cache.client.fetchQuery({
      queryKey: keyOf({ name, input }),
      staleTime: 0,
      retry: false,
    });
    return this.shown(name, input);
  }

  /** What a screen would show now, without asking the server. */
  shown(name, input = {}) {
    return this.account.shown.of(name, input).current().data;
  }

  keysOn(shelf: string) {
    return [...this.stored.keys()].filter((key) => key.includes(`/${shelf}`));
  }

  private spoiled(send) {
    return async (name, input, options) => {
      const fault = this.airplaneMode ? 'dropped' : await this.fault(name, input);
      if (fault === 'dropped') throw new NoAnswer();
      if (typeof fault === 'number') throw new Refusal(fault, 'unavailable', 'Try again');
      this.sent.push({ name, input });
      const [outcome] = await Promise.allSettled([send(name, input, options)]);
      await this.beforeReply(name);
      if (fault === 'replyLost') throw new NoAnswer();
      if (outcome.status === 'rejected') throw outcome.reason;
      return outcome.value;
    };
  }

  private deviceOf(alive): Device {
    const { stored, secrets, files } = this;
    const key = () => Buffer.from(secrets.get('key')!, 'hex');
    return {
      newId: randomUUID,
      now: () => Date.now() + this.clockOffsetMs,
      storage: {
        keys: alive(() => [...stored.keys()]),
        get: alive((name) => stored.get(name) ?? null),
        set: alive((name, value) => {
          const others = [...stored].filter(([other]) => other !== name);
          const size = others.reduce((sum, [, text]) => sum + text.length, value.length);
          if (size > this.capacity) throw new Error('database or disk is full');
          stored.set(name, value);
        }),
        remove: alive((names) => names.forEach((name) => stored.delete(name))),
      },
      secureStore: {
        get: alive((name) => secrets.get(name) ?? null),
        set: alive((name, value) => void secrets.set(name, value)),
        remove: alive((name) => void secrets.delete(name)),
      },
      privateFiles: {
        names: alive(() => [...files.keys()]),
        read: alive((name) => files.get(name) ?? null),
        write: alive((name, bytes) => void files.set(name, bytes)),
        remove: alive((name) => void files.delete(name)),
      },
      cipher: {
        loadKey: async () => secrets.has('key'),
        makeKey: async () => void secrets.set('key', randomBytes(32).toString('hex')),
        seal: async (plain) => {
          const iv = randomBytes(12);
          const cipher = createCipheriv('aes-256-gcm', key(), iv);
          return Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
        },
        open: async (sealed) => {
          const decipher = createDecipheriv('aes-256-gcm', key(), sealed.slice(0, 12));
          decipher.setAuthTag(sealed.slice(-16));
          return Buffer.concat([decipher.update(sealed.slice(12, -16)), decipher.final()]);
        },
      },
    };
  }
}

/** A fault that strikes the first request of each of these routes. */
export function firstOf(names: string[], fault: Fault) {
  const pending = new Set(names);
  return (name: string) => (pending.delete(name) ? fault : undefined);
}

/** A promise that the test settles. */
export function gate() {
  let open!: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  return { open, opened };
}
