import { createStore } from 'zustand/vanilla';
import type { Route } from '@salon/core/contract/route';
import { routes } from '@salon/core/contract/routes';
import { NoAnswer } from './errors';
import type { Call } from './transport';

const SLOW_MS = 3_000;
const PROBE_EVERY_MS = 3_000;
const PROBE_TIMEOUT_MS = 5_000;

/** Whether the server can be reached, judged by the network's state and by whether it answers. */
export class Connection {
  readonly state = createStore(() => ({ online: true }));
  private hasNetwork = true;
  /** Counts the times that the server was found in reach. */
  private heard = 0;
  private watching = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly send: Call) {}

  /** Sends a call, and learns from its fate. */
  readonly call: Call = async (...request) => {
    const { method, response }: Route = routes[request[0]];
    // Wi-Fi that leads nowhere would otherwise show only when a request times out.
    const doubt =
      method === 'GET' && response !== 'bytes'
        ? setTimeout(() => void this.probe(), SLOW_MS)
        : undefined;
    let answered = true;
    try {
      return await this.send(...request);
    } catch (error) {
      answered = !(error instanceof NoAnswer);
      throw error;
    } finally {
      clearTimeout(doubt);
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
    const { hasNetwork, heard } = this;
    const answered = await this.send('health', {}, { timeoutMs: PROBE_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );
    const isOutdated = hasNetwork !== this.hasNetwork || (!answered && heard !== this.heard);
    if (!isOutdated) this.setOnline(answered);
  }

  private setOnline(online: boolean): void {
    if (online) this.heard++;
    if (online !== this.state.getState().online) this.state.setState({ online });
    clearTimeout(this.timer);
    if (!online && this.watching) this.timer = setTimeout(() => void this.probe(), PROBE_EVERY_MS);
  }
}
