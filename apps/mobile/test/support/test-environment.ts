import { createTestLogin } from '../../dev/test-logins';
import { waitForState } from '../../dev/wait-for-state';
import { getKeysRenewedAt } from '../../src/messaging/conversation-record';
import { TestClient } from './test-client';
import type { TestServer } from './test-server';

export interface Couple {
  alice: TestClient;
  bob: TestClient;
}

/** The clients of one test or benchmark. */
export class TestEnvironment {
  private readonly clients: TestClient[] = [];

  constructor(readonly server: TestServer) {}

  /** Returns a fresh install. Pass `email` for a second phone of one account. */
  async createClient(name: string, email?: string): Promise<TestClient> {
    const client = new TestClient(
      email ? { name, email } : createTestLogin(name),
      this.server.port,
    );
    client.device.clock.advance(this.server.clockOffsetMs);
    this.clients.push(client);
    await client.launch();
    return client;
  }

  async createSignedInClient(name: string, email?: string): Promise<TestClient> {
    const client = await this.createClient(name, email);
    await client.signIn();
    return client;
  }

  /** Resolves when profiles are exchanged and both directions have their first key chain. */
  async createCouple(): Promise<Couple> {
    const [alice, bob] = await Promise.all([
      this.createSignedInClient('Alice'),
      this.createSignedInClient('Bob'),
    ]);
    await alice.pairWith(bob);
    await Promise.all(
      [alice, bob].map(({ chat }) => waitForState(chat.conversation.store, getKeysRenewedAt)),
    );
    return { alice, bob };
  }

  /** Advances the server and every client, running or killed. */
  async advanceClocks(durationMs: number): Promise<void> {
    await this.server.advanceClock(durationMs);
    for (const client of this.clients) client.device.clock.advance(durationMs);
  }

  killClients(): void {
    for (const client of this.clients.splice(0)) {
      client.kill();
      // Ends the push stream, which outlives the app.
      client.setOffline(true);
      client.device.media.files.deleteAllFiles();
    }
  }
}
