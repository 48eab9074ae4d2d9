import { randomUUID } from 'node:crypto';
import { expect, type Locator } from '@playwright/test';
import type { NewMessageRow } from '../../../src/database/message-writes';
import { buildLocalSortKey } from '../../../src/database/sort-key';
import { splitIntoChunks } from '../../../src/utils/arrays';
import { MINUTE_MS } from '../../../src/utils/time';
import type { TestPhone } from './test-phone';

const INSERT_BATCH_SIZE = 500;

/** Stores a history on one phone. Messages default to read, incoming and a minute apart. */
export async function seedMessages(
  phone: TestPhone,
  messages: Partial<NewMessageRow>[],
): Promise<void> {
  const now = await phone.page.evaluate(() => window.phone.chat.conversation.serverClock.getTime());
  const rows = messages.map((fields, index): NewMessageRow => {
    const { id = randomUUID(), sentAt = now - (messages.length - index) * MINUTE_MS } = fields;
    const sortKey = buildLocalSortKey(sentAt, id);
    return { id, sentAt, sortKey, type: 'text', state: 'read', fromMe: 0, ...fields };
  });
  await phone.page.evaluate(
    (batches) =>
      window.phone.chat.conversation.runTransaction(async ({ database }) => {
        for (const batch of batches) await database.insertInto('messages').values(batch).execute();
      }),
    splitIntoChunks(rows, INSERT_BATCH_SIZE),
  );
}

export function getMessage(phone: TestPhone, text: string): Locator {
  return phone.page.getByTestId('message').filter({ hasText: text });
}

export function getComposer(phone: TestPhone): Locator {
  return phone.page.getByTestId('composer-input');
}

export async function sendFromComposer(phone: TestPhone, text: string): Promise<void> {
  await getComposer(phone).fill(text);
  await phone.getButton('chat.send').click();
}

/** Repeats the long press when the list cancels it by scrolling to a new message. */
export async function openMessageSheet(phone: TestPhone, text: string): Promise<void> {
  const sheet = phone.getByRole('dialog', 'chat.actions.title');
  await expect(sheet).toBeHidden();
  await expect(async () => {
    if (await sheet.isHidden())
      await phone.longPress(getMessage(phone, text).getByText(text).first());
    await expect(sheet).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 60_000 });
}

export async function markVerified(phone: TestPhone): Promise<void> {
  await phone.page.evaluate(() => {
    const { verification, conversation } = window.phone.chat;
    return verification.markVerified(conversation.store.getState().partnerKey);
  });
}
