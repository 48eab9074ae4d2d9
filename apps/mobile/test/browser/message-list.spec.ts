import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '../../src/messaging/timeline/timeline-window';
import { expect, test, type TestPhone } from '../support/browser';
import { getComposer, getMessage, seedMessages, sendFromComposer } from '../support/browser/chat';

function buildNotes(count: number) {
  return Array.from({ length: count }, (_, index) => ({ body: `Note ${index}.` }));
}

async function getTopNoteNumber({ page }: TestPhone) {
  const match = await page.waitForFunction(
    () =>
      document
        .elementFromPoint(4, 300)
        ?.closest('[data-testid=message]')
        ?.textContent?.match(/\d+/)?.[0],
  );
  return Number(await match.jsonValue());
}

async function scrollList({ page }: TestPhone, distance: number) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, distance);
}

/** Retries, because FlashList keeps scrolling to the end for 100 ms after it mounts. */
async function scrollAwayFromEnd(phone: TestPhone, distance: number) {
  await expect(async () => {
    await scrollList(phone, -distance);
    await expect(phone.getButton('chat.jumpToLatest')).toBeVisible({ timeout: 2000 });
  }).toPass();
}

/** Every render of a bubble formats its time, so the formatted times identify those bubbles. */
function recordRenderedTimes({ page }: TestPhone) {
  return page.evaluateHandle(() => {
    const { formatters } = window.phone.services.localization.store.getState();
    const { formatTime } = formatters;
    const times = new Set<number>();
    formatters.formatTime = (time, timeZone) => {
      times.add(time);
      return formatTime(time, timeZone);
    };
    return times;
  });
}

test('a keystroke renders no bubble', async ({ couple: { alice, bob } }) => {
  await seedMessages(alice, buildNotes(5));
  await getMessage(alice, 'Note 4.').hover();
  const renderedTimes = await recordRenderedTimes(alice);

  await getComposer(alice).pressSequentially('Hello');
  await expect(bob.getText('chat.typing')).toBeVisible();
  await alice.page.waitForFunction(
    () => window.phone.chat.conversation.store.getState().draft === 'Hello',
  );

  expect(await renderedTimes.evaluate((times) => times.size)).toBe(0);
});

test('a tick change renders only its own bubble', async ({ couple: { alice, bob } }) => {
  await bob.setOffline(true);
  await seedMessages(alice, buildNotes(5));
  await sendFromComposer(alice, 'Hello');
  await expect(alice.page.getByTestId('tick-sent')).toBeVisible();
  const renderedTimes = await recordRenderedTimes(alice);

  await bob.setOffline(false);
  await expect(alice.page.getByTestId('tick-read')).toBeVisible();

  expect(await renderedTimes.evaluate((times) => times.size)).toBe(1);
});

test('a quote jumps to an old original, and a button jumps back', async ({ couple: { alice } }) => {
  const id = randomUUID();
  await seedMessages(alice, [
    ...buildNotes(100),
    { id, body: 'Our first date' },
    ...buildNotes(1000),
    { body: 'Remember?', replyToId: id },
  ]);

  await alice.page.getByTestId('message-quote').click();
  await expect(
    getMessage(alice, 'Our first date').getByTestId('message-highlight'),
  ).toBeInViewport();

  await alice.getButton('chat.jumpToLatest').click();
  await expect(getMessage(alice, 'Remember?')).toBeInViewport();
  await expect(alice.getButton('chat.jumpToLatest')).toBeHidden();
});

test('paging in both directions skips no message', async ({ couple: { alice } }) => {
  await seedMessages(alice, buildNotes(420));
  await getMessage(alice, 'Note 419.').hover();
  let position = await getTopNoteNumber(alice);

  async function scrollOneStep(distance: number) {
    const previousPosition = position;
    await scrollList(alice, distance);
    position = await getTopNoteNumber(alice);
    expect(
      Math.abs(position - previousPosition),
      `the step from note ${previousPosition}`,
    ).toBeLessThan(PAGE_SIZE);
  }

  while (position > 10) await scrollOneStep(-800);
  while (position < 400) await scrollOneStep(800);
});

test('a message that arrives during scrollback is counted and stays unread', async ({
  couple: { alice, bob },
}) => {
  await seedMessages(alice, buildNotes(45));
  await getMessage(alice, 'Note 44.').hover();
  await scrollAwayFromEnd(alice, 600);

  await bob.sendText('Are you there?');
  await expect(bob.page.getByTestId('tick-delivered')).toBeVisible();
  await alice.getButton('chat.unreadCount', { count: 1 }).click();

  await expect(bob.page.getByTestId('tick-read')).toBeVisible();
});

test('a backlog opens at its first message', async ({ couple: { alice, bob } }) => {
  await seedMessages(alice, buildNotes(45));
  await alice.kill();
  for (let index = 0; index < 40; index++) await bob.sendText(`News ${index}.`);
  await expect(getMessage(bob, 'News 39.').getByTestId('tick-sent')).toBeVisible();

  await alice.launch();

  await expect(alice.page.getByTestId('jump-to-latest')).toHaveText(/^[23]\d$/);
  await expect(alice.getByRole('heading', 'chat.newMessages')).toBeInViewport();
  await expect(getMessage(bob, 'News 39.').getByTestId('tick-delivered')).toBeVisible();
});

test('the list follows tall messages in quick succession', async ({ couple: { alice, bob } }) => {
  await seedMessages(alice, buildNotes(45));
  await getMessage(alice, 'Note 44.').hover();

  for (const title of ['First', 'Second']) await bob.sendText(`${title}${'\nverse'.repeat(12)}`);
  await bob.sendText('The end');

  await expect(getMessage(alice, 'The end')).toBeInViewport();
});

test('the latest message stays in view when the list loses height', async ({
  couple: { alice },
}) => {
  await seedMessages(alice, buildNotes(45));
  await getMessage(alice, 'Note 44.').hover();

  await alice.page.setViewportSize({ width: 390, height: 500 });

  await expect(getMessage(alice, 'Note 44.')).toBeInViewport({ ratio: 1 });
});

test('sending during scrollback shows the sent message', async ({ couple: { alice } }) => {
  await seedMessages(alice, buildNotes(45));
  await alice.setOffline(true);
  await getMessage(alice, 'Note 44.').hover();
  await scrollAwayFromEnd(alice, 900);

  await sendFromComposer(alice, 'Found it');

  await expect(getMessage(alice, 'Found it')).toBeInViewport({ ratio: 1 });
});
