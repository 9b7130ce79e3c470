import { HOUR_MS } from '../time/calendar';

/** A session ends after this long without a touch, on the device and on the server. */
export const IDLE_LIMIT_MS = 12 * HOUR_MS;
