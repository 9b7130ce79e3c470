import { createStore } from 'zustand/vanilla';
import { NoAnswer } from './errors';
import type { Call } from './transport';

const PROBE_EVERY_MS = 3_000;
const PROBE_TIMEOUT_MS = 5_000;

/** Whether the server can be reached, judged by the network's state and by whether it answers. */
export class Connection {
  readonly state = createStore(() => ({ online: true }));
  private hasNetwork = true;
  private watching = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly send: Call) {}

  /** Sends a call, and learns from its fate. */
  readonly call: Call = async (...request) => {
    let answered = true;
    try {
      return await this.send(...request);
    } catch (error) {
      answered = !(error instanceof NoAnswer);
      throw error;
    } finally {
      // An answer that was already on its way when the network dropped proves nothing.
      if (!answered || this.hasNetwork) this.setOnline(answered);
    }
  };

  networkChanged(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork;
    if (hasNetwork) void this.probe();
    else this.setOnline(false);
  }

  /** While watched, a server that is out of reach is asked again every few seconds. */
  watch(): () => void {
    this.watching = true;
    this.setOnline(this.state.getState().online);
    return () => {
      this.watching = false;
      clearTimeout(this.timer);
    };
  }

  /** Asks even with no network, since a desk computer may run the server itself. */
  async probe(): Promise<void> {
    if (!this.watching) return;
    const hadNetwork = this.hasNetwork;
    const answered = await this.send('health', {}, { timeoutMs: PROBE_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );
    if (hadNetwork === this.hasNetwork) this.setOnline(answered);
  }

  private setOnline(online: boolean): void {
    if (online !== this.state.getState().online) this.state.setState({ online });
    clearTimeout(this.timer);
    if (!online && this.watching) this.timer = setTimeout(() => void this.probe(), PROBE_EVERY_MS);
  }
}
