import { formHtml } from '@salon/core/forms/form-html';
import sharp from 'sharp';
import { handBack, sign } from './support/forms';
import { button, expectAccessible, field, title } from './support/screens';
import { expect, signIn, test } from './support/test';

function bookAt({ center, guest, provider, service, desk }, start) {
  const body = {
    centerId: center.id,
    guestId: guest.id,
    providerId: provider.id,
    serviceId: service.id,
    start,
  };
  return desk.api.createAppointment({ body });
}

async function openBooking(page, salon) {
  const appointment = await bookAt(salon, '2030-01-01T15:00:00Z');
  await signIn(page, salon.desk);
  await page.goto(`/app/appointments/${appointment.id}`);
}

test('acceptance 9: a consent form needs its signature, then shows as signed', async ({
  page,
  salon,
}) => {
  await openBooking(page, salon);
  await button(page, /Treatment consent/).click();
  await expect(button(page, /^(Back|Menu|Open menu)$/)).toHaveCount(0);
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Still needed' })).toContainText(
    '“I agree to this treatment”, “Signature”',
  );
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: /I agree/ }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'Still needed' })).toContainText(
    'Still needed: “Signature”',
  );
  await sign(page);
  await expect(page.getByText('Still needed')).toBeHidden();
  await button(page, 'Submit').click();

  await expect(page.getByText('Please hand this device back')).toBeVisible();
  await button(page, 'Staff: hold to continue').click();
  await page.goBack();
  await expect(page.getByText('Please hand this device back')).toBeVisible();
  await handBack(page);
  await expect(button(page, /Guest intake/)).toBeVisible();
  await expect(button(page, /Treatment consent/)).toHaveCount(0);

  await page.goto(`/app/guests/${salon.guest.id}`);
  await expect(button(page, /Guest intake.*Pending/)).toBeVisible();
  await button(page, /Treatment consent.*Signed/).click();
  await expect(page.getByText('A signed form cannot be changed')).toBeVisible();
  await expect(page.getByRole('img', { name: 'The guest’s signature' })).toBeVisible();
  await expectAccessible(page);
});

for (const role of ['desk', 'otherProvider']) {
  test(`a consent chosen on the profile counts for the coming appointment: ${role}`, async ({
    page,
    salon,
  }) => {
    await bookAt(salon, '2020-01-01T15:00:00Z');
    const params = await bookAt(salon, '2030-01-01T15:00:00Z');
    await signIn(page, salon[role]);
    await page.goto(`/app/guests/${salon.guest.id}`);
    await expect(button(page, /Treatment consent.*Pending/)).toBeVisible();
    await button(page, 'Fill in a form').click();
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'Treatment consent' }).click();
    await page.getByRole('checkbox', { name: /I agree/ }).click();
    await sign(page);
    await button(page, 'Submit').click();

    for (let press = 0; press < 3; press++) await button(page, 'Staff: hold to continue').click();
    await expectAccessible(page);
    await button(page, 'I am staff').click();
    await expect(button(page, /Treatment consent/)).toHaveText([/Signed/]);
    const due = async () => (await salon.desk.api.getAppointment({ params })).formsDue;
    await expect.poll(due).toHaveLength(params.formsDue.length - 1);
  });
}

/** How much ink each band of a page holds, which tells where its lines are and how long. */
const inkOf = (picture) =>
  sharp(picture)
    .resize(1440, 1920, { fit: 'contain', position: 'top', background: 'white' })
    .flatten({ background: 'white' })
    .greyscale()
    .toBuffer()
    .then((page) => sharp(page).resize(24, 32).greyscale().raw().toBuffer());
const distance = (a, b) => a.reduce((total, value, index) => total + Math.abs(value - b[index]), 0);

test('the stored PDF shows the wording, answers in any script, and the signature', async ({
  page,
  salon,
  browser,
}) => {
  const { api } = salon.desk;
  const allergies = '花粉とナッツ <b>Ореховое масло</b> الحناء '.repeat(2).trim();
  await openBooking(page, salon);
  await button(page, /Guest intake/).click();
  await field(page, 'Allergies or sensitivities').fill(allergies);
  await page.getByRole('checkbox', { name: /My answers are correct/ }).click();
  await sign(page);
  await button(page, 'Submit').click();

  const stored = async () =>
    (await api.listGuestForms({ params: salon.guest, query: {} })).items[0];
  await expect.poll(async () => (await stored())?.pdfPath, { timeout: 60_000 }).toBeTruthy();
  const submission = await stored();
  expect(submission.answers).toMatchObject({ allergies, accurate: true });
  const pdf = await api.getFile({ params: { path: submission.pdfPath } });
  expect(pdf.toString('latin1')).toMatch(/^%PDF-.*\/Count 1\b.*%%EOF/s);
  await test.info().attach('form.pdf', { body: pdf });

  // The desk's PDF holds its page as a picture, so it is compared with what Chromium draws.
  const picture = await inkOf(
    pdf.subarray(
      pdf.indexOf('\xff\xd8\xff', 0, 'latin1'),
      pdf.lastIndexOf('\xff\xd9', undefined, 'latin1') + 2,
    ),
  );
  const { strokes } = await api.getSignature({ params: { id: submission.signatureId } });
  const paper = await browser.newPage({ viewport: { width: 720, height: 960 } });
  const distanceFrom = async (changes) => {
    await paper.setContent(
      formHtml({
        submission,
        strokes,
        businessName: 'Test Salon',
        guestName: 'Zoë D’Ávila',
        timezone: salon.center.timezone,
        ...changes,
      }),
    );
    return distance(picture, await inkOf(await paper.screenshot()));
  };
  const fromRight = await distanceFrom({});
  expect(fromRight).toBeLessThan(
    await distanceFrom({
      submission: { ...submission, answers: { ...submission.answers, allergies: '.' } },
    }),
  );
  expect(fromRight).toBeLessThan(
    await distanceFrom({ submission: { ...submission, wording: '.' } }),
  );
  expect(fromRight).toBeLessThan(await distanceFrom({ strokes: [[{ x: 0, y: 0 }]] }));

  await handBack(page);
  await page.goto(`/app/signed-forms/${submission.id}`);
  const opened = Promise.race([page.context().waitForEvent('page'), page.waitForEvent('download')]);
  await button(page, 'Open PDF').click();
  expect(await opened).toBeTruthy();
});

test('a manager rewords a template, adds a field and links a service', async ({ page, salon }) => {
  await signIn(page, salon.manager);
  await page.goto('/app/forms');
  await button(page, /Treatment consent/).click();
  await field(page, 'Wording').fill('New terms');
  await button(page, 'Add a field').click();
  await page.getByRole('checkbox', { name: 'Haircut' }).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Cannot be empty')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Label of field 3').fill('Last patch test');
  await page
    .getByRole('radiogroup', { name: 'Type of field 3' })
    .getByRole('radio', { name: 'Date' })
    .click();
  await button(page, 'Save').click();

  await expect(title(page)).toHaveText('Forms');
  await expect(button(page, /Treatment consent.*Due with 1 service/)).toBeVisible();
  const [, consent] = (await salon.manager.api.listFormTemplates()).items;
  expect(consent).toMatchObject({
    wording: 'New terms',
    version: 2,
    serviceIds: [salon.service.id],
  });
  expect(consent.fields[2]).toMatchObject({ label: 'Last patch test', type: 'date' });
});
