import { expect, test } from '../support/browser';

test.use({ viewport: { width: 1440, height: 900 } });

const getPhone = (page, title) => page.getByTitle(title).contentFrame();

async function pairAndSend(page, text) {
  await page.getByRole('button', { name: 'Pair two test logins' }).click();
  await getPhone(page, 'Phone A').getByRole('textbox', { name: 'Message Bob' }).fill(text);
  await getPhone(page, 'Phone A').getByRole('button', { name: 'Send', exact: true }).click();
}

test.beforeEach(({ page }) => page.goto('/'));

test('one button pairs two test logins that can then chat', async ({ page }) => {
  await pairAndSend(page, 'Hello from A');

  await expect(getPhone(page, 'Phone B').getByTestId('message')).toContainText('Hello from A');
});

test('each phone keeps its own account and history after a reload', async ({ page }) => {
  await pairAndSend(page, 'Still here');
  await getPhone(page, 'Phone A').getByTestId('tick-read').waitFor();

  await page.reload();

  for (const [title, name] of [
    ['Phone A', 'Message Bob'],
    ['Phone B', 'Message Alice'],
  ]) {
    await expect(getPhone(page, title).getByRole('textbox', { name })).toBeVisible();
    await expect(getPhone(page, title).getByTestId('message')).toContainText('Still here');
  }
});

test('the dev inbox shows the code for a sign-in by hand', async ({ page }) => {
  const phone = getPhone(page, 'Phone A');
  await phone.getByRole('button', { name: 'Continue with e-mail' }).click();
  await phone.getByRole('textbox').fill('sam@example.com');
  await phone.getByRole('button', { name: 'Send code' }).click();

  const code = page.getByRole('button', { name: 'sam@example.com' }).getByRole('code');
  await phone.getByRole('textbox', { name: 'Sign-in code' }).fill(await code.textContent());

  await expect(phone.getByRole('textbox', { name: 'Your name' })).toBeVisible();
});

test('the offline switch disconnects only its own phone', async ({ page }) => {
  await pairAndSend(page, 'Hello');

  await page.getByRole('region', { name: 'Phone A' }).getByLabel('Offline').check();

  await expect(getPhone(page, 'Phone A').getByText('Waiting for network')).toBeVisible();
  await expect(getPhone(page, 'Phone B').getByText('Waiting for network')).toBeHidden();
});

test('the theme switch turns the phones dark', async ({ page }) => {
  await pairAndSend(page, 'Hello');

  await page.getByLabel('Dark mode').check();

  const darkThemeTextColor = 'rgb(247, 238, 226)';
  await expect(getPhone(page, 'Phone B').getByRole('textbox')).toHaveCSS(
    'color',
    darkThemeTextColor,
  );
});
