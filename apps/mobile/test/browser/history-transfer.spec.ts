import { expect, test } from '../support/browser';
import {
  openApprovalSheet,
  replacePhone,
  verifyFromApprovalSheet,
} from '../support/browser/history';
import { renderPhoto, sendFromLibrary, waitForTransfers } from '../support/browser/media';
import { readMessageTexts } from '../support/browser/screens';

test('a new phone gets the conversation and its photo from the partner', async ({
  couple: { alice, bob },
  createPhone,
}) => {
  await bob.sendText('Where are you?');
  await sendFromLibrary(alice, [await renderPhoto(alice, 'sunset')], 'Wish you were here');
  await waitForTransfers(bob, 1);
  await bob.sendText('Save me a spot');
  await expect(alice.page.getByText('Save me a spot').first()).toBeVisible();
  const newPhone = await createPhone('Bob');
  await replacePhone(bob, newPhone);

  await newPhone.getButton('history.offerAction').click();
  await newPhone.getButton('history.request', { name: alice.login.email }).click();
  await alice.getButton('chat.keyChange.accept').click();
  await openApprovalSheet(alice);
  await verifyFromApprovalSheet(alice);
  await alice.getButton('history.approve').click();

  const texts = ['Where are you?', 'Wish you were here', 'Save me a spot'];
  const expectedTexts = texts.map((text) => expect.stringContaining(text));
  for (const phone of [alice, newPhone]) {
    await expect(phone.getText('history.ended.completed')).toBeVisible();
    await expect.poll(() => readMessageTexts(phone)).toEqual(expectedTexts);
  }
  await newPhone.getButton('media.photo').click();
  await expect(newPhone.getButton('media.share')).toBeEnabled();
});
