import { banner, fetchedAhead, openFromMenu } from './support/offline';
import { expect, signIn, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function editNotesOffline(page, user, notes) {
  await signIn(page, user);
  await fetchedAhead(page);
  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
  await openFromMenu(page, /Guests/);
  await page.getByLabel('Search guests').fill('555 0142');
  await page.getByRole('button', { name: /Zoë D’Ávila/ }).click();
  await button(page, 'Edit').click();
  await page.getByLabel('Notes').fill(notes);
  await button(page, 'Save guest').click();
  await expect(banner(page)).toContainText('1 change waiting');
}

const notesOf = async ({ manager, guest }) =>
  (await manager.api.getGuest({ params: { id: guest.id } })).notes;

test('acceptance 11: notes edited in airplane mode reach the database, and the banner clears', async ({
  page,
  context,
  salon,
}) => {
  await editNotesOffline(page, salon.desk, 'Allergic to PPD');
  await expect(page.getByText('Allergic to PPD').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Waiting to send').filter({ visible: true })).toBeVisible();
  expect(await notesOf(salon)).toBe('');

  await context.setOffline(false);
  await expect.poll(() => notesOf(salon)).toBe('Allergic to PPD');
  await expect(banner(page)).toBeHidden();
  await expect(page.getByText('Waiting to send')).toHaveCount(0);
});

test('an edit conflict shows both versions, and waits for a choice', async ({
  page,
  context,
  salon,
}) => {
  await editNotesOffline(page, salon.desk, 'Allergic to PPD');
  await salon.manager.api.updateGuest({
    params: { id: salon.guest.id },
    body: { notes: 'Prefers mornings' },
  });
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: '1 change to review' })).toBeVisible();

  await page.goto('/app/');
  await openFromMenu(page, /Needs review\s*1/);
  await expect(page.getByRole('group', { name: 'Yours' })).toContainText('Allergic to PPD');
  await expect(page.getByRole('group', { name: 'Theirs' })).toContainText('Prefers mornings');
  await button(page, 'Keep both').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  await expect.poll(() => notesOf(salon)).toBe('Prefers mornings\n\nAllergic to PPD');
});

test('signing out says what waits, and a manager can send it for its author', async ({
  page,
  context,
  salon,
}) => {
  await editNotesOffline(page, salon.provider, 'Allergic to PPD');
  await button(page, 'Back').click();
  await openFromMenu(page, /Sign out/);
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('1 change not sent yet');
  await button(dialog, 'Sign out').click();
  await expect(page.getByText('Ana Reyes: 1 change')).toBeVisible();

  await context.setOffline(false);
  await signIn(page, salon.manager);
  await openFromMenu(page, /Needs review/);
  expect(await notesOf(salon)).toBe('');
  await button(page, 'Send for Ana Reyes').click();
  await expect(page.getByText('Left on this device')).toBeHidden();
  expect(await notesOf(salon)).toBe('Allergic to PPD');
});
