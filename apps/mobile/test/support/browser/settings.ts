import type { Locator } from '@playwright/test';
import type { TestPhone } from './test-phone';

/** A row's accessible name also holds its value, so this matches the title as a substring. */
export function getRow(
  phone: TestPhone,
  key: string,
  role: 'button' | 'switch' = 'button',
): Locator {
  return phone.page.getByRole(role, { name: phone.t(key) });
}

/** Opens Settings from the chat or the pairing screen, and then the row titled `rowKey`. */
export async function openSettings(phone: TestPhone, rowKey?: string): Promise<void> {
  const chatMenuButton = phone.getButton('chat.menu.open');
  const settingsButton = phone.getButton('settings.title');
  await chatMenuButton.or(settingsButton).waitFor();
  if (await chatMenuButton.isVisible()) await chatMenuButton.click();
  await settingsButton.click();
  if (rowKey) await getRow(phone, rowKey).click();
}

export async function openProfile(phone: TestPhone): Promise<void> {
  await openSettings(phone);
  await phone.page.getByRole('button', { name: phone.login.email }).click();
}

export async function setAuthenticationResult(phone: TestPhone, result: string): Promise<void> {
  await phone.page.evaluate((nextResult) => {
    Object.assign(window.phone.platform.deviceAuthentication, { result: nextResult });
  }, result);
}
