import { test as baseTest } from 'vitest';
import { type Couple, TestEnvironment } from './test-environment';
import { TestServer } from './test-server';

export { waitForState } from '../../dev/wait-for-state';
export type { TestClient } from './test-client';

interface Fixtures {
  server: TestServer;
  environment: TestEnvironment;
  couple: Couple;
}

export const test = baseTest.extend<Fixtures>({
  server: [
    async ({}, provide) => {
      const server = await TestServer.create();
      await provide(server);
      await server.destroy();
    },
    { scope: 'file' },
  ],

  environment: async ({ server }, provide) => {
    // An earlier test of the file can have ended with the server killed.
    await server.start();
    const environment = new TestEnvironment(server);
    await provide(environment);
    environment.killClients();
  },

  couple: async ({ environment }, provide) => provide(await environment.createCouple()),
});
