import { SECOND_MS } from '../../src/utils/time';
import { expect, test, type TestPhone } from '../support/browser';
import {
  renderPhoto,
  renderVideo,
  sendFromLibrary,
  unsendLastMessage,
  waitForTransfers,
} from '../support/browser/media';

const CENTER = { x: 190, y: 400 };

async function openReceivedPhoto({ alice, bob }: { alice: TestPhone; bob: TestPhone }) {
  await sendFromLibrary(alice, [await renderPhoto(alice, 'sunset')]);
  await waitForTransfers(bob, 1);
  await bob.getButton('media.photo').click();
  await expect(bob.getByRole('img', 'media.photo').getByTestId('full-image')).toBeVisible();
}

async function swipeBy({ page }: TestPhone, distanceX: number, distanceY: number) {
  await page.mouse.move(CENTER.x, CENTER.y);
  await page.mouse.down();
  await page.mouse.move(CENTER.x + distanceX, CENTER.y + distanceY, { steps: 12 });
  await page.mouse.up();
}

async function measureZoom(phone: TestPhone) {
  const box = await phone.getByRole('img', 'media.photo').boundingBox();
  return Number(box?.width) / Number(phone.page.viewportSize()?.width);
}

test('a double tap zooms in, and another zooms out', async ({ couple }) => {
  const { bob } = couple;
  await openReceivedPhoto(couple);
  await bob.getByRole('img', 'media.photo').dblclick();
  await expect.poll(() => measureZoom(bob)).toBeCloseTo(2.5);
  await bob.getByRole('img', 'media.photo').dblclick();
  await expect.poll(() => measureZoom(bob)).toBeCloseTo(1);
});

test('a pinch zooms in', async ({ couple }) => {
  const { bob } = couple;
  await openReceivedPhoto(couple);
  const session = await bob.page.context().newCDPSession(bob.page);
  for (let distance = 30; distance <= 150; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map((offset, id) => ({
        id,
        x: CENTER.x + offset,
        y: CENTER.y,
      })),
    });
  }
  await expect.poll(() => measureZoom(bob)).toBeGreaterThan(2);
});

test('a sideways swipe moves between photos', async ({ couple: { alice } }) => {
  await sendFromLibrary(alice, [await renderPhoto(alice, 'sunset')], 'Friday');
  await sendFromLibrary(alice, [await renderPhoto(alice, 'night')], 'Saturday');
  await waitForTransfers(alice, 2);
  await alice.getButton('media.photo').last().click();
  const caption = alice.page.getByText(/^(Friday|Saturday)$/).filter({ visible: true });
  await expect(caption).toHaveText(['Saturday']);

  await swipeBy(alice, 190, 0);
  await expect(caption).toHaveText(['Friday']);
  await swipeBy(alice, -185, 0);
  await expect(caption).toHaveText(['Saturday']);
});

test('a swipe down closes the viewer', async ({ couple }) => {
  await openReceivedPhoto(couple);
  await swipeBy(couple.bob, 0, 250);
  await expect(couple.bob.getButton('media.attach')).toBeVisible();
});

test('a video is read when it is opened, and can be paused and sought', async ({
  couple: { alice, bob },
}) => {
  await sendFromLibrary(alice, [await renderVideo(alice, 'sailboat')]);
  await waitForTransfers(bob, 1);
  await expect(alice.page.getByTestId('tick-delivered')).toBeVisible();
  await bob.getButton('media.video').click();
  await expect(alice.page.getByTestId('tick-read')).toBeVisible();

  const video = bob.page.locator('video');
  await expect(video).toHaveJSProperty('paused', false);
  await bob.getButton('media.pause').click();
  await bob.getByRole('slider', 'media.position').click();
  await expect(video).toHaveJSProperty('paused', true);
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeCloseTo(21, 0);
});

test('the viewer closes when its photo is unsent', async ({ couple }) => {
  await openReceivedPhoto(couple);
  await unsendLastMessage(couple.alice);
  await expect(couple.bob.getButton('media.attach')).toBeVisible();
  await expect(couple.bob.page.getByTestId('full-image')).toHaveCount(0);
});

test('the viewer closes when its photo expires', async ({ couple, advanceClocks }) => {
  const { alice, bob } = couple;
  await alice.page.evaluate(() => window.phone.chat.messages.setTimer(30));
  await openReceivedPhoto(couple);
  await expect(alice.page.getByTestId('tick-read')).toBeVisible();
  await advanceClocks(31 * SECOND_MS);
  await expect(bob.getButton('media.attach')).toBeVisible();
  await expect(bob.page.getByTestId('full-image')).toHaveCount(0);
});

test('a denied photo library is explained when saving', async ({ couple }) => {
  const { bob } = couple;
  await bob.setPermission('photoLibraryAdd', 'blocked');
  await openReceivedPhoto(couple);
  await bob.getButton('common.save').click();
  await expect(bob.getText('permissions.photoLibraryAdd.body')).toBeVisible();
});
