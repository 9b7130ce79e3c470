import { expect, it } from 'vitest';
import { lastRecord, revisionsOf } from './history';
import { isSameNote, noteLines, noteText } from './note';

it('reads headings, nested lists, breaks and escaped text', () => {
  const html =
    '<h2>Mix</h2><ol><li><p><strong>6N</strong> &amp;lt; <em>7G</em></p><ul><li>a<br />b</li></ul></li><li>&lt;c&gt;</li></ol>';
  expect(noteText(html)).toBe('Mix\n1. 6N &lt; 7G\n• a\nb\n2. <c>');
  const [heading, first, nested] = noteLines(html);
  expect([heading.heading, first.heading, nested.depth]).toEqual([true, false, 2]);
  expect(first.spans).toMatchObject([{ bold: true }, { bold: false }, { italic: true }]);
});

it("takes the server's spelling of a note for the same note", () => {
  expect(isSameNote('<p>a<br>b&nbsp;</p>', '<p>a<br />b\u00a0</p>')).toBe(true);
  expect(isSameNote('<p>a</p>', '<p><strong>a</strong></p>')).toBe(false);
});

it('finds the last record with something in it, for the same service if there is one', () => {
  const record = (start, serviceName, noteHtml = 'x') => ({
    id: start,
    start,
    serviceName,
    noteHtml,
    photos: [],
  });
  const records = [
    record('05', 'Colour'),
    record('03', 'Cut'),
    record('02', 'Colour', '<p></p>'),
    record('01', 'Colour'),
  ];
  expect(lastRecord(records, record('04', 'Colour')).id).toBe('01');
  expect(lastRecord(records, record('04', 'Facial')).id).toBe('03');
  expect(lastRecord(records, records[3])).toBeUndefined();
});

it('shows a run of autosaves as one revision, but never hides what was wiped', () => {
  const formula = '6N and 6G in equal parts, 20 vol';
  const versions = [
    ['ben', '10:31', 'Toner'],
    ['ana', '10:30', ''],
    ['ana', '10:29', formula],
    ['ana', '10:28', '6N and'],
    ['ana', '10:00', '6N'],
  ].map(([authorId, time, noteHtml]) => ({
    authorId,
    noteHtml,
    savedAt: `2027-01-15T${time}:00Z`,
  }));
  expect(revisionsOf(versions, true).map((one) => [one.previousHtml, one.noteHtml])).toEqual([
    ['', 'Toner'],
    [formula, ''],
    ['6N', formula],
    ['', '6N'],
  ]);
  expect(revisionsOf(versions, false)).toHaveLength(3);
});
