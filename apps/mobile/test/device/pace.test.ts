import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { holdBackgroundWork, noteTouch, paced } from '@/offline/pace';

vi.useFakeTimers();
afterEach(() => vi.advanceTimersByTimeAsync(5_000));
afterAll(() => vi.useRealTimers());

/** Asks for a turn for each, and gives the list of those that have had theirs. */
function ask(urgencies) {
  const served = [];
  for (const [name, urgency] of Object.entries(urgencies))
    void paced(urgency).then(() => served.push(name));
  return served;
}

test('urgent work overtakes what was asked for before it', async () => {
  const served = ask({ ahead: 'later', refresh: 'soon', search: 'now' });
  await vi.advanceTimersByTimeAsync(10);
  expect(served).toEqual(['search', 'refresh', 'ahead']);
});

test('a touch holds back only the work that nobody is waiting for', async () => {
  noteTouch();
  const served = ask({ ahead: 'later', refresh: 'soon' });
  await vi.advanceTimersByTimeAsync(300);
  expect(served).toEqual(['refresh']);
  await vi.advanceTimersByTimeAsync(200);
  expect(served).toEqual(['refresh', 'ahead']);
});

test('endless typing does not starve background work', async () => {
  noteTouch();
  const typing = setInterval(noteTouch, 100);
  const served = ask({ ahead: 'later' });
  await vi.advanceTimersByTimeAsync(2_100);
  clearInterval(typing);
  expect(served).toEqual(['ahead']);
});

test('work for a covered screen goes as soon as that screen is back in view', async () => {
  let covered = true;
  noteTouch();
  const served = ask({ refresh: () => (covered ? 'later' : 'soon') });
  await vi.advanceTimersByTimeAsync(100);
  expect(served).toEqual([]);
  covered = false;
  await vi.advanceTimersByTimeAsync(100);
  expect(served).toEqual(['refresh']);
});

test('a half-drawn screen holds back all but what it lacks', async () => {
  const release = holdBackgroundWork();
  const served = ask({ ahead: 'later', refresh: 'soon', search: 'now' });
  await vi.advanceTimersByTimeAsync(500);
  expect(served).toEqual(['search']);
  release();
  await vi.advanceTimersByTimeAsync(100);
  expect(served).toEqual(['search', 'refresh', 'ahead']);
});
