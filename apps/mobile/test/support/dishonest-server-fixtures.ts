import { test as baseTest } from '.';
import { InMemoryServer } from './in-memory-server';
import { waitUntilSettled } from './messaging-steps';

/** Here `couple` talks through `relay`, from before they pair. */
export const test = baseTest.extend<{ relay: InMemoryServer }>({
  relay: async ({ server, environment }, provide) => {
    const relay = await InMemoryServer.start(server);
    await provide(relay);
    environment.killClients();
    await relay.stop();
  },

  couple: async ({ environment, relay }, provide) => {
    const alice = await environment.createSignedInClient('Alice');
    const bob = await environment.createSignedInClient('Bob');
    for (const client of [alice, bob]) {
      client.serverPort = relay.port;
      await client.relaunch();
    }
    await alice.pairWith(bob);
    await waitUntilSettled(alice, bob);
    await provide({ alice, bob });
  },
});
