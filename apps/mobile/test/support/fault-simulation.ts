import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { vi } from 'vitest';
import type { Message } from '../../src/database/message';
import { hasContent } from '../../src/messaging/message-rules';
import { TIMER_CHOICES_SEC } from '../../src/messaging/time/timer-setting';
import { DAY_MS, MINUTE_MS } from '../../src/utils/time';
import { acceptNewKey, getRecord, replaceKey, waitUntilSettled } from './messaging-steps';
import type { TestClient } from './test-client';
import type { TestEnvironment } from './test-environment';

const ACTION_WEIGHTS = {
  sendText: 16,
  readMessages: 5,
  unsendMessage: 4,
  editMessage: 4,
  setReaction: 4,
  setTimer: 2,
  dropResponses: 2,
  dropRequests: 1,
  dropEvent: 2,
  goOffline: 1,
  reconnect: 5,
  killApp: 3,
  shiftPhoneClock: 2,
  advanceClocks: 2,
  replaceKey: 1,
  acceptKey: 5,
};

export interface Step {
  action: keyof typeof ACTION_WEIGHTS;
  clientIndex: number;
  /** Selects the action's message or value. */
  choice: number;
  delayMs: number;
}

export const stepArbitrary: fc.Arbitrary<Step> = fc.noBias(
  fc.record({
    action: fc.oneof(
      ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
        arbitrary: fc.constant(action),
        weight,
      })),
    ),
    clientIndex: fc.nat(1),
    choice: fc.nat(1000),
    delayMs: fc.constantFrom(0, 0, 5, 30),
  }),
);

/** What the user did to a message, which decides what both phones must end with. */
export interface ExpectedMessage {
  body: string;
  senderIndex: number;
  isTimed: boolean;
  isUnsendRequested?: boolean;
  isRetried?: boolean;
}

function pickItem<Item>(items: readonly Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

/** Drives two real clients through user actions and faults. Each action is a method. */
export class FaultSimulation {
  readonly expectedMessages = new Map<string, ExpectedMessage>();
  /** Ids whose content came back on a phone after it was removed there. */
  readonly resurrectedIds = new Set<string>();

  private readonly visibility = new Map<string, 'shown' | 'removed'>();

  constructor(
    private readonly environment: TestEnvironment,
    private readonly clients: TestClient[],
  ) {}

  async runStep({ action, clientIndex, choice, delayMs }: Step): Promise<void> {
    await this[action](this.clients[clientIndex], choice);
    await sleep(delayMs);
    await this.observeTimelines();
  }

  /** Ends all faults, and does what the app asks of its users: accept keys and retry failures. */
  async recover(): Promise<void> {
    const { clients } = this;
    for (const client of clients) this.reconnect(client);
    for (const [client, partner] of [clients, [...clients].reverse()]) {
      const isKeyCurrent = getRecord(client).partnerKey.id === getRecord(partner).ownKeyId;
      if (!isKeyCurrent) await acceptNewKey(client, partner);
    }
    await this.settle();
    for (const client of clients) await this.retryFailedMessages(client);
    await this.settle();
  }

  /** Reads everything and outlasts the longest timer. */
  async expireTimedMessages(): Promise<void> {
    for (const client of this.clients) this.readMessages(client);
    await this.settle();
    await this.environment.advanceClocks(8 * DAY_MS);
    await this.settle();
  }

  private async settle(): Promise<void> {
    await waitUntilSettled(...this.clients);
    await this.observeTimelines();
  }

  private async observeTimelines(): Promise<void> {
    for (const [index, client] of this.clients.entries()) {
      await client.chat.timeline.showLatest();
      const shownIds = new Set(this.listContent(client).map(({ id }) => id));
      for (const [id, { senderIndex }] of this.expectedMessages) {
        // The sender's own copy returns when the server refuses an unsend.
        if (senderIndex === index) continue;
        if (shownIds.has(id) && this.visibility.get(id) === 'removed') this.resurrectedIds.add(id);
        if (shownIds.has(id)) this.visibility.set(id, 'shown');
        else if (this.visibility.has(id)) this.visibility.set(id, 'removed');
      }
    }
  }

  private listContent(client: TestClient): Message[] {
    return client.getMessages().filter(hasContent);
  }

  private pickOwnMessage(client: TestClient, choice: number): Message | undefined {
    const ownMessages = this.listContent(client).filter(({ fromMe }) => fromMe);
    return pickItem(ownMessages.slice(-2), choice);
  }

  private async retryFailedMessages(client: TestClient): Promise<void> {
    for (const { id } of this.listContent(client).filter(({ state }) => state === 'failed')) {
      this.expectedMessages.get(id).isRetried = true;
      await client.chat.messages.retryMessage(id);
    }
  }

  private async sendText(client: TestClient): Promise<void> {
    const body = `text ${this.expectedMessages.size}`;
    const id = await client.chat.messages.sendText(body);
    const isTimed = getRecord(client).timer.timerSec > 0;
    this.expectedMessages.set(id, { body, isTimed, senderIndex: this.clients.indexOf(client) });
  }

  private readMessages(client: TestClient): void {
    client.viewMessages();
  }

  private async unsendMessage(client: TestClient, choice: number): Promise<void> {
    const message = this.pickOwnMessage(client, choice);
    if (!message) return;
    this.expectedMessages.get(message.id).isUnsendRequested = true;
    await client.chat.messages.unsendMessage(message.id);
  }

  private async editMessage(client: TestClient, choice: number): Promise<void> {
    const message = this.pickOwnMessage(client, choice);
    const body = `${message?.body} edited`;
    if (message && (await client.chat.messages.editMessage(message.id, body))) {
      this.expectedMessages.get(message.id).body = body;
    }
  }

  private async setReaction(client: TestClient, choice: number): Promise<void> {
    const message = pickItem(this.listContent(client).slice(-4), choice);
    const emoji = pickItem(['❤️', '😂', null], choice);
    if (message) await client.chat.messages.setReaction(message.id, emoji);
  }

  private setTimer(client: TestClient, choice: number): Promise<void> {
    return client.chat.messages.setTimer(
      choice % 2 === 0 ? 0 : pickItem(TIMER_CHOICES_SEC, choice),
    );
  }

  private dropResponses(client: TestClient): void {
    client.link.dropResponses();
  }

  private dropRequests(client: TestClient): void {
    client.link.dropRequests();
  }

  private dropEvent(client: TestClient): void {
    vi.spyOn(client.chat.delivery.receiver, 'applyPushedEnvelopes').mockResolvedValueOnce(true);
  }

  private goOffline(client: TestClient): void {
    client.setOffline(true);
  }

  private reconnect(client: TestClient): void {
    client.setOffline(true);
    client.setOffline(false);
  }

  private killApp(client: TestClient): Promise<void> {
    return client.relaunch();
  }

  private shiftPhoneClock(client: TestClient, choice: number): void {
    client.device.clock.shiftWallTime(pickItem([-3 * DAY_MS, -MINUTE_MS, 3 * DAY_MS], choice));
  }

  /** Closes the unsend window and makes a key renewal due. */
  private advanceClocks(): Promise<void> {
    return this.environment.advanceClocks(11 * MINUTE_MS);
  }

  private replaceKey(client: TestClient): Promise<void> {
    return replaceKey(this.environment, client);
  }

  private async acceptKey(client: TestClient): Promise<void> {
    const { pendingPartnerKey } = getRecord(client);
    if (pendingPartnerKey) await client.chat.verification.acceptKey(pendingPartnerKey);
  }
}
