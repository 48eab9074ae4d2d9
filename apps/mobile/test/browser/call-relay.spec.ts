import { expect, test as baseTest } from '../support/browser';
import { connectCall, expectMediaToArrive, readConnectionStats } from '../support/browser/calls';
import { startRelay, type TestRelay } from '../support/test-relay';
import { TestServer } from '../support/test-server';

const test = baseTest.extend<object, { relay: TestRelay }>({
  relay: [
    async ({}, provide) => {
      const relay = await startRelay();
      await provide(relay);
      await relay.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ relay }, provide) => {
      const server = await TestServer.create(relay.variables);
      await provide(server);
      await server.destroy();
    },
    { scope: 'worker' },
  ],
});

test.beforeEach(async ({ couple }) => {
  for (const { page } of Object.values(couple)) {
    await page.evaluate(() => (window.phone.platform.webRtc.iceTransportPolicy = 'relay'));
  }
});

test('a call with no direct path goes through the relay', async ({ couple: { alice, bob } }) => {
  await connectCall(alice, bob, 'video');

  await expectMediaToArrive([alice, bob], ['audio', 'video']);
  expect(await readConnectionStats(alice)).toMatchObject({ candidateType: 'relay' });
  expect(await readConnectionStats(bob)).toMatchObject({ candidateType: 'relay' });
});

test('an ICE restart recovers a call that lost its path', async ({
  couple: { alice, bob },
  relay,
}) => {
  await connectCall(alice, bob, 'voice');
  const { iceUsername } = await readConnectionStats(bob);

  await relay.restart();

  await expect.poll(() => readConnectionStats(bob)).not.toMatchObject({ iceUsername });
  await expectMediaToArrive([alice, bob], ['audio']);
  await expect(alice.getText('calls.encryptedConnected')).toBeVisible();
  await expect(bob.getText('calls.encryptedConnected')).toBeVisible();
});
