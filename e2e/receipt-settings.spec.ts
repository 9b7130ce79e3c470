import { startMailServer } from '@salon/sandbox/mail-server';
import { button, expectAccessible } from './support/screens';
import { expect, signIn, test } from './support/test';

test('a manager sets up the mail server, and a wrong password is caught', async ({
  page,
  salon,
}) => {
  const mail = await startMailServer();
  const { from, host, port, username, password } = mail.settings;
  try {
    await signIn(page, salon.manager);
    await page.goto('/app/settings');
    await page.getByRole('button', { name: /^Mail server/ }).click();
    await page.getByLabel('Send from').fill(from);
    await page.getByLabel('SMTP host').fill(host);
    await page.getByLabel('Port', { exact: true }).fill(String(port));
    await page.getByRole('radio', { name: 'None', exact: true }).last().click();
    await page.getByLabel('Username').fill(username);
    const save = async (typed: string) => {
      await page.getByLabel('Password', { exact: true }).fill(typed);
      await page.getByRole('button', { name: 'Check and save' }).click();
    };
    await save('wrong');
    await expect(page.getByText('The mail server refused the username or password')).toBeVisible();
    await expectAccessible(page);
    await save(password);
    await page.getByText(`Sends from ${from}`).click();
    await page.getByRole('button', { name: 'Remove mail server' }).click();
    await expectAccessible(page);
    await button(page, 'Remove').click();
    await expect(page.getByText('Not set up', { exact: true })).toBeVisible();

    await button(page, /^Text gateway/).click();
    await expectAccessible(page);
  } finally {
    await mail.close();
  }
});
