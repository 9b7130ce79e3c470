import { randomUUID } from 'node:crypto';
import { smallSalon } from '@salon/sandbox/small-salon';
import { expect, it } from 'vitest';
import { expectRefusal, serverForFile } from './harness';

const server = await serverForFile();
const signature = {
  strokes: [
    [
      { x: 5, y: 5 },
      { x: 80, y: 40 },
    ],
  ],
};

async function salonWithForms() {
  const salon = await smallSalon(server);
  const { api } = salon.desk;
  const [intake, consent] = (await api.listFormTemplates()).items;
  const book = (start) =>
    api.createAppointment({
      body: {
        centerId: salon.center.id,
        guestId: salon.guest.id,
        providerId: salon.provider.id,
        serviceId: salon.service.id,
        start,
      },
    });
  const signConsent = (body = {}) =>
    api.submitForm({
      body: {
        templateId: consent.id,
        guestId: salon.guest.id,
        answers: { agrees: true },
        signature,
        ...body,
      },
    });
  return { ...salon, api, intake, consent, book, signConsent };
}

it('starts a business with an intake and a consent form, due until they are signed', async () => {
  const { api, guest, intake, consent, book, signConsent } = await salonWithForms();
  const first = await book('2030-01-01T15:00:00Z');
  expect(first.formsDue).toEqual([intake.id, consent.id]);
  await api.submitForm({
    body: { templateId: intake.id, guestId: guest.id, answers: { accurate: true }, signature },
  });
  await signConsent({ appointmentId: first.id });
  expect((await api.getAppointment({ params: first })).formsDue).toEqual([]);
  expect((await book('2030-02-01T15:00:00Z')).formsDue).toEqual([consent.id]);
});

it('refuses a form without its required signature, and stores nothing', async () => {
  const { api, guest, signConsent } = await salonWithForms();
  await expectRefusal(
    signConsent({ signature: null }),
    422,
    'required_fields',
    'Still needed: “Signature”',
  );
  expect((await api.listGuestForms({ params: guest, query: {} })).items).toEqual([]);
});

it('keeps the wording that was signed, also when the template changed before it arrived', async () => {
  const { api, manager, consent, signConsent } = await salonWithForms();
  const before = await signConsent();
  const fields = [{ key: 'other', label: 'Other', type: 'text', required: true }];
  await manager.api.updateFormTemplate({ params: consent, body: { wording: 'New terms', fields } });
  const late = await signConsent({ templateVersion: consent.version });
  for (const params of [before, late]) {
    expect(await api.getFormSubmission({ params })).toMatchObject({
      wording: consent.wording,
      fields: consent.fields,
      status: 'signed',
    });
  }
  expect((await signConsent({ answers: { other: 'yes' } })).wording).toBe('New terms');
});

it('locks the answers and the first PDF', async () => {
  const { api, signConsent } = await salonWithForms();
  const params = await signConsent({ id: randomUUID() });
  expect(
    (await signConsent({ id: params.id, answers: { agrees: true, photos: true } })).answers,
  ).toEqual({ agrees: true, photos: false });

  const attach = (text) => api.attachFormPdf({ params, files: { pdf: Buffer.from(text) } });
  await expectRefusal(attach('<html>'), 422, 'not_a_pdf');
  await attach('%PDF-1.4 first');
  const { pdfPath } = await attach('%PDF-1.4 second');
  expect(String(await api.getFile({ params: { path: pdfPath } }))).toBe('%PDF-1.4 first');
});

it("refuses another guest's appointment", async () => {
  const { api, book, signConsent } = await salonWithForms();
  const [appointment, other] = [
    await book('2030-01-01T15:00:00Z'),
    await api.createGuest({ body: { firstName: 'Omar' } }),
  ];
  await expectRefusal(
    signConsent({ guestId: other.id, appointmentId: appointment.id }),
    422,
    'visit_mismatch',
  );
});
