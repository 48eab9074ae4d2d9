import fc from 'fast-check';
import { expect } from 'vitest';
import { hasContent } from '../../src/messaging/message-rules';
import { test } from '../support';
import { FaultSimulation, stepArbitrary } from '../support/fault-simulation';

const STEP_COUNT = 50;
const FIRST_SEED = Number(process.env.FAULT_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.FAULT_SEED_COUNT ?? 10);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

/** Returns the conversation in terms that do not depend on which phone shows it. */
function describeConversation(client, clientIndex) {
  return client
    .getMessages()
    .filter(hasContent)
    .map(({ id, body, fromMe, ownReaction, partnerReaction }) => ({
      id,
      body,
      senderIndex: fromMe ? clientIndex : 1 - clientIndex,
      reactions: { [clientIndex]: ownReaction, [1 - clientIndex]: partnerReaction },
    }));
}

function expectNothingLost(conversation, expectedMessages) {
  const keptMessages = [...expectedMessages]
    .filter(([, message]) => !message.isTimed && !message.isUnsendRequested)
    .map(([id, { body, senderIndex }]) => expect.objectContaining({ id, body, senderIndex }));
  expect(conversation).toEqual(expect.arrayContaining(keptMessages));
}

/** A retry moves its message to the end. All others keep the order in which they were written. */
function expectSendingOrder(conversation, expectedMessages, senderIndex) {
  const ids = conversation
    .filter((message) => message.senderIndex === senderIndex)
    .map(({ id }) => id)
    .filter((id) => !expectedMessages.get(id).isRetried);
  expect(ids).toEqual([...expectedMessages.keys()].filter((id) => ids.includes(id)));
}

test.for(SEEDS)(
  'both phones end the same under fault seed %i',
  async (seed, { couple, environment }) => {
    const clients = [couple.alice, couple.bob];
    const simulation = new FaultSimulation(environment, clients);
    for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT })) {
      await simulation.runStep(step);
    }

    await simulation.recover();
    await simulation.expireTimedMessages();

    const { expectedMessages, resurrectedIds } = simulation;
    const [conversation, partnerConversation] = clients.map(describeConversation);
    expect(partnerConversation).toEqual(conversation);
    expectNothingLost(conversation, expectedMessages);
    expectSendingOrder(conversation, expectedMessages, 0);
    expectSendingOrder(conversation, expectedMessages, 1);
    expect(conversation.filter(({ id }) => expectedMessages.get(id).isTimed)).toEqual([]);
    expect([...resurrectedIds]).toEqual([]);
  },
);
