import { IDLE_LIMIT_MS } from '@salon/core/access/session';
import { MINUTE_MS } from '@salon/core/time/calendar';
import type { Device } from '@/offline/device';

const TOUCH_KEY = 'last-touch';

/** The time since the last touch, which outlives a restart to within a minute. */
export class IdleClock {
  private touchedAt = 0;
  private storedAt = 0;

  constructor(private readonly device: Device) {}

  get idleMs(): number {
    return Math.max(0, this.device.now() - this.touchedAt);
  }

  get hasRunOut(): boolean {
    return this.idleMs > IDLE_LIMIT_MS;
  }

  async load(): Promise<void> {
    this.touchedAt = this.storedAt = Number(await this.device.storage.get(TOUCH_KEY));
  }

  async touch(): Promise<void> {
    this.touchedAt = this.device.now();
    if (Math.abs(this.touchedAt - this.storedAt) < MINUTE_MS) return;
    this.storedAt = this.touchedAt;
    await this.device.storage.set(TOUCH_KEY, String(this.touchedAt));
  }
}
