import { test as baseTest, expect } from '@playwright/test';
import { createTestLogin } from '../../../dev/test-logins';
import { TestServer } from '../test-server';
import { readScreenVariant } from './screen-variant';
import { servePreview } from './serve-preview';
import { TestPhone } from './test-phone';

export { expect, type TestPhone };

interface WorkerFixtures {
  server: TestServer;
  previewUrl: string;
}

interface TestFixtures {
  phones: TestPhone[];
  /** Returns a new phone with a fresh install. Pass `email` for a second phone of one account. */
  createPhone: (name: string, email?: string) => Promise<TestPhone>;
  /** Two phones that are signed in, paired and on the chat screen. */
  couple: { alice: TestPhone; bob: TestPhone };
  advanceClocks: (durationMs: number) => Promise<void>;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  // One server for each worker, because a test can advance its clock.
  server: [
    async ({}, provide) => {
      const server = await TestServer.create();
      await provide(server);
      await server.destroy();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ server }, provide) => {
      const previewServer = await servePreview(server.port);
      await provide(previewServer.url);
      await previewServer.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  phones: async ({}, provide) => {
    const phones: TestPhone[] = [];
    await provide(phones);
    await Promise.all(phones.map(({ page }) => page.context().close()));
  },

  createPhone: async ({ browser, server, phones }, provide) => {
    const uncaughtErrors: string[] = [];
    await provide(async (name, email) => {
      const page = await (await browser.newContext()).newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message));
      if (process.env.BROWSER_LOG)
        page.on('console', (message) => console.log(`${name}: ${message.text()}`));
      const phone = new TestPhone(page, email ? { name, email } : createTestLogin(name));
      phones.push(phone);
      await phone.launch();
      await phone.advanceClock(server.clockOffsetMs);
      await phone.setDeviceState({ textSizePercent: readScreenVariant().text });
      // Otherwise the app's request for this permission covers the chat after pairing.
      await phone.setPermission('notifications', 'granted');
      return phone;
    });
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  couple: async ({ createPhone }, provide) => {
    const [alice, bob] = await Promise.all([createPhone('Alice'), createPhone('Bob')]);
    await Promise.all([alice.signIn(), bob.signIn()]);
    await alice.pairWith(bob);
    await provide({ alice, bob });
  },

  advanceClocks: ({ server, phones }, provide) =>
    provide(async (durationMs) => {
      await server.advanceClock(durationMs);
      await Promise.all(phones.map((phone) => phone.advanceClock(durationMs)));
    }),
});
