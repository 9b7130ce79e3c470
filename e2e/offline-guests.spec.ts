import { TEST_PASSWORD } from '@salon/sandbox/small-salon';
import { banner, fetchedAhead, openFromMenu } from './support/offline';
import { button, expectAccessible, fillIn, title } from './support/screens';
import { expect, signIn, test } from './support/test';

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
  await expectAccessible(page);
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
  await expectAccessible(page);
  await button(page, 'Send for Ana Reyes').click();
  await expect(page.getByText('Left on this device')).toBeHidden();
  expect(await notesOf(salon)).toBe('Allergic to PPD');
});

async function leaveChangeBehind(page, user) {
  await editNotesOffline(page, user, 'Allergic to PPD');
  await button(page, 'Back').click();
  await openFromMenu(page, /Sign out/);
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByText('Waiting on this device')).toBeVisible();
  await page.context().setOffline(false);
}

async function leaveDamagedChange(page, user) {
  await leaveChangeBehind(page, user);
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.includes('/outbox'));
    localStorage[key] = localStorage[key].slice(4);
  });
}

test('a damaged change lets its author in, and waits for their choice', async ({ page, salon }) => {
  await leaveDamagedChange(page, salon.provider);
  await signIn(page, salon.provider);
  await button(page, /1 change to review/).click();
  await expect(page.getByText('1 change on this device cannot be read')).toBeVisible();
  await button(page, 'Try again').click();
  await expect(page.getByRole('alert')).toContainText('Still unreadable');
  await button(page, 'Discard').click();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('a manager sees whose change is damaged, and can discard it', async ({ page, salon }) => {
  await leaveDamagedChange(page, salon.provider);
  await signIn(page, salon.manager);
  await openFromMenu(page, /Needs review/);
  await expect(page.getByText('Ana Reyes: 1 change')).toBeVisible();
  await expect(page.getByText('Nothing to review')).toBeHidden();
  await button(page, 'Discard what cannot be read').click();
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('signing out promises nothing for a refused change, which a manager can discard', async ({
  page,
  context,
  salon,
}) => {
  await editNotesOffline(page, salon.provider, 'Allergic to PPD');
  await salon.manager.api.updateGuest({ params: salon.guest, body: { notes: 'Prefers mornings' } });
  await context.setOffline(false);
  await button(page, 'Back').click();
  await expect(button(page, /1 change to review/)).toBeVisible();
  await openFromMenu(page, /Sign out/);
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('1 change in Needs review will stay on this device, unsent');
  await expect(dialog).not.toContainText('are sent when');
  await button(dialog, 'Sign out').click();
  await expect(page.getByText('Ana Reyes: 1 change')).toBeVisible();

  await signIn(page, salon.manager);
  await openFromMenu(page, /Needs review/);
  await button(page, 'Send for Ana Reyes').click();
  await button(page, 'Discard what was refused').click();
  await expectAccessible(page);
  await button(dialog, 'Discard').click();
  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await notesOf(salon)).toBe('Prefers mornings');
});

test('changes whose key is gone can be erased from Sign-in', async ({ page, salon }) => {
  await leaveChangeBehind(page, salon.provider);
  await page.goto('/health');
  await page.evaluate(
    () => new Promise((resolve) => (indexedDB.deleteDatabase('keyval-store').onsuccess = resolve)),
  );
  await page.goto('/app/');
  await fillIn(page, { Username: salon.provider.username, Password: TEST_PASSWORD });
  await button(page, 'Sign in').click();
  await button(page, 'Erase the locked changes').click();
  await expectAccessible(page);
  await button(page, 'Erase').click();
  await button(page, 'Sign in').click();
  await expect(title(page)).toHaveText('Home');
});
