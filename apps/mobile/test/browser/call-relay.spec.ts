import { expect, test as baseTest } from '../support/browser';
import { connectCall, expectMediaToArrive, readConnectionStats } from '../support/browser/calls';
import { startRelay } from '../support/test-relay';
import { TestServer } from '../support/test-server';

const test = baseTest.extend({
  server: [
    async ({}, provide) => {
      const relay = await startRelay();
      try {
        const server = await TestServer.create(relay.variables);
        await provide(server);
        await server.destroy();
      } finally {
        await relay.stop();
      }
    },
    { scope: 'worker' },
  ],
});

test('a call with no direct path goes through the relay', async ({ couple: { alice, bob } }) => {
  for (const { page } of [alice, bob]) {
    await page.evaluate(() => (window.phone.platform.webRtc.iceTransportPolicy = 'relay'));
  }

  await connectCall(alice, bob, 'video');

  await expectMediaToArrive([alice, bob], ['audio', 'video']);
  expect(await readConnectionStats(alice)).toMatchObject({ candidateType: 'relay' });
  expect(await readConnectionStats(bob)).toMatchObject({ candidateType: 'relay' });
});
