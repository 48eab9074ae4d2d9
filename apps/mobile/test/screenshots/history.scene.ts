import { test, type TestPhone } from '../support/browser';
import {
  openApprovalSheet,
  replacePhone,
  verifyFromApprovalSheet,
} from '../support/browser/history';
import { renderPhoto, sendFromLibrary, waitForTransfers } from '../support/browser/media';

async function setFreeSpace({ page }: TestPhone, byteCount: number) {
  await page.evaluate((value) => (window.phone.platform.files.freeSpace = value), byteCount);
}

test('history transfer', async ({ couple: { alice, bob }, createPhone }) => {
  await sendFromLibrary(alice, [await renderPhoto(alice, 'sunset')], 'Wish you were here');
  await waitForTransfers(bob, 1);
  await bob.sendText('Save me a spot on those rocks');
  await alice.page.getByText('Save me a spot').first().waitFor();
  const newPhone = await createPhone('Bob');
  await replacePhone(bob, newPhone);
  await alice.getButton('chat.keyChange.accept').click();
  const partner = { name: alice.login.name };
  await newPhone.getText('history.offer', partner).waitFor();
  await newPhone.capture('offer');

  await newPhone.getButton('history.offerAction').click();
  await newPhone.capture('request');
  await newPhone.getButton('history.request', partner).click();
  await newPhone.getButton('history.request', partner).waitFor({ state: 'hidden' });
  await newPhone.capture('waiting');

  await openApprovalSheet(alice);
  await alice.capture('unverified');
  await verifyFromApprovalSheet(alice);
  await alice.capture('approval');

  const download = new Promise((resolve) => {
    void newPhone.page.route('**/blobs/*', resolve, { times: 1 });
  });
  await alice.getButton('history.approve').click();
  const route = await download;
  await alice.capture('sending');
  await newPhone.capture('receiving');

  await route.fulfill({ response: await route.fetch(), body: 'damaged' });
  await newPhone.getText('history.damaged').waitFor();
  await newPhone.capture('damaged');

  await setFreeSpace(newPhone, 0);
  await newPhone.getButton('common.retry').click();
  await newPhone.getText('media.errors.diskFull').waitFor();
  await newPhone.capture('disk-full');

  await setFreeSpace(newPhone, Infinity);
  await newPhone.getButton('common.retry').click();
  await newPhone.getText('history.ended.completed').waitFor();
  await newPhone.capture('completed');
});

test('declined and stopped', async ({ couple: { alice, bob } }) => {
  await bob.page.evaluate(() => window.phone.chat.history.requestHistory());
  await openApprovalSheet(alice);
  await alice.getButton('history.decline').click();
  await bob.getText('history.ended.declined', { name: alice.login.name }).waitFor();
  await bob.capture('declined');

  await bob.page.evaluate(() =>
    window.phone.chat.conversation.updateRecord({
      historyImport: { status: 'ended', reason: 'cancelled' },
    }),
  );
  await bob.capture('stopped');
});
