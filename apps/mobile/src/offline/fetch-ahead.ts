import { hashKey } from '@tanstack/react-query';
import type { Appointment } from '@salon/core/contract/appointments';
import type { ChangeNotice } from '@salon/core/contract/route';
import type { Page } from '@salon/core/contract/shapes';
import { MINUTE_MS } from '@salon/core/time/calendar';
import { Refusal } from '@salon/core/refusal';
import type { Center } from '@salon/core/contract/business';
import { todayIn } from '@/lib/today';
import { isPassing } from '@/services/errors';
import { aheadPlan, DIRECTORY, directoryPage, type Planned } from './ahead-plan';
import { changed, type Row } from './effect';
import { rowsIn, viewOf, type ReadRequest } from './overlay';
import { keyOf, requestOf, type ReadCache } from './read-cache';

/** Beyond this many changed records, fetching the days again is cheaper than asking about each. */
const MOST_NOTICES = 60;
/** After missed notices, younger answers wait their turn, or a flapping network would never rest. */
const SPARED_MS = 5 * MINUTE_MS;

/**
 * Fills the cache with what is needed offline. A notice costs a request for its one record, and
 * whole days are fetched again only now and then.
 */
export class FetchAhead {
  private readonly notices = new Map<string, ChangeNotice>();
  /** Answers older than this may lack changes that no notice will tell of. */
  private missedUntil = 0;

  constructor(private readonly cache: ReadCache) {}

  hear(notices: ChangeNotice[]): void {
    for (const notice of notices) {
      if (notice.entity !== 'appointment' && notice.entity !== 'treatmentRecord') continue;
      this.notices.set(`${notice.entity}/${notice.id}`, notice);
    }
    if (this.notices.size <= MOST_NOTICES) return;
    this.notices.clear();
    this.missedNotices();
  }

  missedNotices(): void {
    this.missedUntil = Date.now();
  }

  /** Fetches what is missing or due. Rejects when the server cannot be reached. */
  async round(center: Center, signal: AbortSignal): Promise<void> {
    const plan = aheadPlan(center.id, todayIn(center.timezone));
    for (const [key, notice] of this.notices) {
      if (signal.aborted) return;
      this.notices.delete(key);
      await this.follow(notice).catch((error: unknown) => {
        this.notices.set(key, notice);
        throw error;
      });
    }
    for (const planned of plan) {
      if (signal.aborted) return;
      await this.ensure(planned);
    }
    let cursor: string | null | undefined;
    for (let page = 0; page < DIRECTORY.pages && cursor !== null; page++) {
      if (signal.aborted) return;
      const planned = directoryPage(cursor);
      plan.push(planned);
      cursor = ((await this.ensure(planned)) as Page<Row> | undefined)?.nextCursor ?? null;
    }
    this.cache.keepAhead(plan.map((planned) => hashKey(keyOf(planned))));
  }

  private async ensure({ patienceMs, ...request }: Planned): Promise<unknown> {
    const state = this.cache.client.getQueryState(keyOf(request));
    if (state?.data === undefined) return this.fetch(request);
    const { data, dataUpdatedAt, isInvalidated } = state;
    const ageMs = Date.now() - dataUpdatedAt;
    const isDue =
      (isInvalidated && ageMs >= patienceMs) ||
      (dataUpdatedAt <= this.missedUntil && ageMs >= SPARED_MS);
    return isDue ? this.fetch(request) : data;
  }

  private async follow({ entity, id }: ChangeNotice): Promise<void> {
    const input = { params: { id } };
    if (entity === 'treatmentRecord') {
      await this.fetch({ name: 'getTreatmentRecord', input });
      return;
    }
    const isNew = !this.cache.knownRows('appointment').has(id);
    const appointment = (await this.fetch({ name: 'getAppointment', input })) as
      Appointment | undefined;
    if (!appointment) return this.refetchListsWith(id);
    this.cache.confirm([changed('appointment', appointment, appointment)]);
    if (!isNew) return;
    const params = { id: appointment.guestId };
    await this.fetch({ name: 'getGuest', input: { params } });
    await this.fetch({ name: 'listGuestTreatments', input: { params, query: {} } });
  }

  /** For an appointment that has moved to a colleague, out of this provider's sight. */
  private async refetchListsWith(id: string): Promise<void> {
    for (const query of this.cache.queries()) {
      const request = requestOf(query);
      const view = viewOf(request.name);
      if (view?.entity !== 'appointment' || !view.list || !query.state.data) continue;
      if (rowsIn(view, query.state.data).some((row) => row.id === id)) await this.fetch(request);
    }
  }

  /** Undefined when the server refuses: what this user may not read is not needed offline. */
  private async fetch(request: ReadRequest): Promise<unknown> {
    try {
      return await this.cache.client.fetchQuery({ queryKey: keyOf(request), staleTime: 0 });
    } catch (error) {
      if (error instanceof Refusal && !isPassing(error)) return undefined;
      throw error;
    }
  }
}
