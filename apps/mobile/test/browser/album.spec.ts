import { DAY_MS } from '../../src/utils/time';
import { expect, test } from '../support/browser';
import {
  exportFile,
  openAlbum,
  renderPhoto,
  renderVideo,
  sendFiles,
  sendFromLibrary,
  unsendLastMessage,
  waitForTransfers,
} from '../support/browser/media';

test('the album shows both partners’ photos and videos by month', async ({
  couple: { alice, bob },
  advanceClocks,
}) => {
  await sendFromLibrary(alice, [await renderPhoto(alice, 'sunset')], 'Last month');
  await waitForTransfers(bob, 1);
  await advanceClocks(32 * DAY_MS);
  await sendFromLibrary(bob, [await renderVideo(bob, 'night')]);
  await openAlbum(bob);

  const tiles = bob.page.getByTestId('album-tile');
  await expect(bob.page.getByRole('heading', { name: /\d{4}/ })).toHaveCount(2);
  await expect(tiles).toHaveCount(2);
  await tiles.last().click();
  await expect(bob.page.getByText('Last month').filter({ visible: true })).toBeVisible();
});

test('an unsent photo leaves the open album', async ({ couple: { alice, bob } }) => {
  await openAlbum(bob);
  await sendFromLibrary(alice, [await renderPhoto(alice, 'sunset')]);
  await expect(bob.page.getByTestId('album-tile')).toHaveCount(1);
  await unsendLastMessage(alice);
  await expect(bob.getText('media.album.emptyMedia')).toBeVisible();
});

test('a file opens from the files tab', async ({ couple: { alice, bob } }) => {
  await sendFiles(alice, [
    { name: 'lease.txt', mimeType: 'text/plain', buffer: Buffer.from('Signed') },
  ]);
  await waitForTransfers(bob, 1);
  await openAlbum(bob);
  await bob.getByRole('tab', 'media.files').click();
  const { content } = await exportFile(bob, bob.page.getByRole('button', { name: /^lease\.txt/ }));
  expect(String(content)).toBe('Signed');
});

test('the links tab lists each link of a message', async ({ couple: { alice, bob } }) => {
  await alice.sendText('No link here');
  await alice.sendText('Either https://example.com/cabin or example.org/tent?');
  await openAlbum(bob);
  await bob.getByRole('tab', 'media.album.links').click();
  await expect(bob.page.getByRole('link')).toContainText([
    'https://example.com/cabin',
    'example.org/tent',
  ]);
});
