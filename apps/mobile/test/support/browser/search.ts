import type { TestPhone } from './test-phone';

export async function openSearch(phone: TestPhone, query: string): Promise<void> {
  await phone.getButton('chat.menu.open').click();
  await phone.getButton('chat.menu.search').click();
  await phone.getField('search.placeholder').fill(query);
}
