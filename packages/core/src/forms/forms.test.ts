import { describe, expect, it } from 'vitest';
import { lockAnswers } from './answers';
import { formsDueFor } from './due';
import { formHtml } from './form-html';

const fields = [
  { key: 'constructor', label: 'Allergies', type: 'text', required: true },
  { key: 'born', label: 'Born', type: 'date', required: false },
  { key: 'agrees', label: 'I agree', type: 'checkbox', required: true },
  { key: 'signature', label: 'Signature', type: 'signature', required: true },
];

describe('lockAnswers', () => {
  it('names every required field that is blank, unticked or unsigned', () => {
    const message = 'Still needed: “Allergies”, “I agree”, “Signature”';
    expect(() => lockAnswers(fields, { constructor: '  ', agrees: false }, false)).toThrow(message);
    expect(() => lockAnswers(fields, {}, false)).toThrow(message);
  });

  it('gives an answer for each field', () => {
    expect(lockAnswers(fields, { constructor: ' none ', agrees: true }, true)).toEqual({
      constructor: 'none',
      born: '',
      agrees: true,
    });
  });

  it.each([
    [{ born: '01/02/1990' }, 'takes a date'],
    [{ agrees: 'no' }, 'takes true or false'],
    [{ colour: 'red' }, 'has no field "colour"'],
  ])('refuses %j', (answers, message) => {
    expect(() =>
      lockAnswers(fields, { constructor: 'none', agrees: true, ...answers }, true),
    ).toThrow(message);
  });
});

describe('formsDueFor', () => {
  const templates = [
    { id: 'intake', kind: 'intake', serviceIds: [], active: true },
    { id: 'general', kind: 'consent', serviceIds: [], active: true },
    { id: 'peel', kind: 'consent', serviceIds: ['peeling'], active: true },
    { id: 'retired', kind: 'consent', serviceIds: [], active: false },
  ];
  const cut = { id: 'today', kind: 'service', serviceId: 'cutting', status: 'booked' };

  it('asks for intake once, and for consent at each appointment', () => {
    const earlier = ['intake', 'general'].map((templateId) => ({
      templateId,
      appointmentId: 'earlier',
    }));
    expect(formsDueFor(cut, templates, [])).toEqual(['intake', 'general']);
    expect(formsDueFor(cut, templates, earlier)).toEqual(['general']);
    expect(
      formsDueFor(cut, templates, [...earlier, { templateId: 'general', appointmentId: 'today' }]),
    ).toEqual([]);
  });

  it('asks for a linked consent with its service only', () => {
    expect(formsDueFor({ ...cut, serviceId: 'peeling' }, templates, [])).toEqual([
      'intake',
      'general',
      'peel',
    ]);
    expect(formsDueFor({ ...cut, serviceId: 'peeling', kind: 'follow_on' }, templates, [])).toEqual(
      ['peel'],
    );
  });

  it('asks for nothing once the appointment is over', () => {
    expect(formsDueFor({ ...cut, status: 'cancelled' }, templates, [])).toEqual([]);
  });
});

it("keeps a guest's text as text in the document", () => {
  const submission = {
    id: 'x',
    title: '<b>',
    wording: 'A & B',
    fields,
    answers: { constructor: '<img src=x> 花粉' },
    signatureId: 's',
    signedAt: '2027-01-06T15:00:00.000Z',
  };
  const page = formHtml({
    submission,
    strokes: [[{ x: 1, y: 2 }]],
    businessName: 'Salon',
    guestName: 'Zoë',
    timezone: 'America/New_York',
  });
  expect(page).toContain('&lt;img src=x&gt; 花粉');
  expect(page).toContain('Jan 6, 2027, 10:00 AM');
  expect(page).not.toMatch(/<b>|<img/);
});
