import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toInstant, weekOf } from './calendar';
import { formatDate, formatDateTime, formatDuration } from './display';
import { canonicalZone, currentZones, daySpan, instantAt, localDateOf } from './zone';

describe('instantAt', () => {
  it.each([
    ['America/New_York', '2027-03-23', 600, '2027-03-23T14:00:00.000Z'],
    ['America/New_York', '2027-03-14', 150, '2027-03-14T07:30:00.000Z'],
    ['America/New_York', '2027-11-07', 90, '2027-11-07T05:30:00.000Z'],
    ['America/New_York', '2027-11-07', 600, '2027-11-07T15:00:00.000Z'],
    ['Asia/Kathmandu', '2027-01-15', 0, '2027-01-14T18:15:00.000Z'],
    // Rules that changed in 2026, which Node 20 lacks.
    ['America/Vancouver', '2027-01-15', 600, '2027-01-15T17:00:00.000Z'],
    ['America/Edmonton', '2027-01-15', 600, '2027-01-15T16:00:00.000Z'],
    ['Africa/Casablanca', '2027-01-15', 600, '2027-01-15T10:00:00.000Z'],
    ['America/Havana', '2027-01-15', 600, '2027-01-15T14:00:00.000Z'],
    ['America/New_York', '2060-07-15', 600, '2060-07-15T14:00:00.000Z'],
    // Spellings that a center can have been stored with.
    ['asia/kolkata', '2027-01-15', 600, '2027-01-15T04:30:00.000Z'],
    ['PST', '2027-07-15', 600, '2027-07-15T17:00:00.000Z'],
    ['Australia/Lord_Howe', '2027-10-03', 600, '2027-10-02T23:00:00.000Z'],
  ])('in %s on %s at minute %i', (zone, date, minute, instant) => {
    expect(instantAt({ date, minute }, zone)).toBe(instant);
  });
});

it('dates an evening in Los Angeles by its own calendar', () => {
  expect(localDateOf('2027-01-16T02:30:00.000Z', 'America/Los_Angeles')).toBe('2027-01-15');
});

it('starts a day whose midnight is skipped at its first moment', () => {
  expect(daySpan('2027-09-05', 'America/Santiago')).toEqual({
    start: '2027-09-05T04:00:00.000Z',
    end: '2027-09-06T03:00:00.000Z',
  });
});

it('reads zone names as people type them', () => {
  expect(canonicalZone(' america/new york ')).toBe('America/New_York');
  expect(canonicalZone('Asia/Kolkata')).toBe('Asia/Kolkata');
  expect(canonicalZone('asia/calcutta')).toBe('Asia/Calcutta');
  expect(canonicalZone('utc')).toBe('UTC');
  // To a runtime, "BST" means Bangladesh.
  for (const name of ['Mars/Olympus', 'BST', 'constructor']) expect(canonicalZone(name)).toBeNull();
});

it('offers each zone once, by its present name', () => {
  expect(currentZones().filter((zone) => /Kolkata|Calcutta/.test(zone))).toEqual(['Asia/Kolkata']);
  expect(currentZones().filter((zone) => canonicalZone(zone) !== zone)).toEqual([]);
});

it('writes any whole minute as Date does', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000_000, max: 130_000_000 }), (minute) => {
      expect(toInstant(minute * 60_000)).toBe(new Date(minute * 60_000).toISOString());
    }),
    { seed: 1, numRuns: 2_000 },
  );
});

it('runs a week from Monday to Sunday', () => {
  const week = weekOf('2027-01-03');
  expect([week[0], week[6]]).toEqual(['2026-12-28', '2027-01-03']);
});

it('shows dates, times and durations', () => {
  expect(formatDate('2027-01-06', 'long')).toBe('Wednesday, January 6');
  expect(formatDateTime('2027-01-06T05:05:00.000Z', 'America/New_York')).toBe(
    'Jan 6, 2027, 12:05 AM',
  );
  expect([45, 60, 90].map(formatDuration)).toEqual(['45 min', '1 h', '1 h 30 min']);
});
