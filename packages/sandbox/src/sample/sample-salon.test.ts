import { isOpen } from '@salon/core/scheduling/status';
import { addDays } from '@salon/core/time/calendar';
import { instantAt } from '@salon/core/time/zone';
import { expect, it, onTestFinished, vi } from 'vitest';
import { actAs } from '../in-process';
import { startTestServer } from '../test-server';
import { fillSampleSalon } from './sample-salon';

const timezone = 'Pacific/Auckland';

it(
  'has a full day under way at any hour, and catches up on a later day',
  { timeout: 300_000 },
  async () => {
    const server = await startTestServer({}, { DATABASE_URL: undefined });
    onTestFinished(() => server.close());
    const warn = vi.spyOn(console, 'warn');
    const firstRun = '2027-04-02';

    for (const [days, hour] of [
      [0, 0.5],
      [1, 13],
      [3, 23.5],
    ]) {
      const today = addDays(firstRun, days);
      const now = instantAt({ date: today, minute: hour * 60 }, timezone);
      server.travelTo(now);
      const { manager, centers } = await fillSampleSalon(server.services, timezone);
      const act = actAs(server.services, manager, now);
      const bookOn = async (date) =>
        (await act('listDayAppointments', { params: centers[0], query: { date } })).items;

      const statuses = (await bookOn(today)).map(({ status }) => status);
      expect(statuses.length).toBeGreaterThan(10);
      expect(statuses).toEqual(expect.arrayContaining(['booked', 'in_service', 'completed']));
      expect((await bookOn(addDays(today, 21))).length).toBeGreaterThan(0);
      const dueBack = await act('listDueBack', { params: centers[0], query: {} });
      expect(dueBack.items.length).toBeGreaterThan(0);
      for (const daysAgo of [1, 2, 3])
        expect((await bookOn(addDays(today, -daysAgo))).filter(isOpen)).toEqual([]);
    }
    expect(warn).not.toHaveBeenCalled();
  },
);
