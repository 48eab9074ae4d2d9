import { expect, type Locator } from '@playwright/test';
import { getMessage, sendFromComposer } from './chat';
import type { TestPhone } from './test-phone';

export async function submitEmail(phone: TestPhone, email = phone.login.email): Promise<void> {
  await phone.getButton('onboarding.welcome.continue').click();
  await phone.getField('onboarding.email.label').fill(email);
  await phone.getButton('onboarding.email.send').click();
}

export async function readPairingCode(phone: TestPhone): Promise<string> {
  const display = phone.page.getByTestId('code-display');
  await expect(display).toHaveText(/^[A-HJ-NP-Z2-9]{6}$/);
  return String(await display.textContent());
}

export async function openPairingCodeField(phone: TestPhone): Promise<Locator> {
  await phone.getByRole('tab', 'pairing.enterTab').click();
  return phone.getField('pairing.codeLabel');
}

export function getMessages(phone: TestPhone): Locator {
  return phone.page.getByTestId('message');
}

/** Returns the bubbles' texts from top to bottom. The list recycles rows, so DOM order differs. */
export function readMessageTexts(phone: TestPhone): Promise<string[]> {
  return getMessages(phone).evaluateAll((bubbles) =>
    bubbles
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((bubble) => bubble.textContent),
  );
}

export async function sendUntilVisible(phone: TestPhone, text: string): Promise<void> {
  await sendFromComposer(phone, text);
  await expect(getMessage(phone, text)).toBeVisible();
}

export async function selectChatMenuItem(phone: TestPhone, key: string): Promise<void> {
  await phone.getButton('chat.menu.open').click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: phone.t(key) })
    .click();
}
