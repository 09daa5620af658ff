import fc from 'fast-check';

import { advanceTime, AGENT_ID, type TestApp } from '../../test';
import { faultPlanArbitrary, injectFaults } from '../../test/simulation/faults';
import { Simulation, stepArbitrary } from '../../test/simulation/Simulation';
import { selectInboxIds, selectUnreadCount } from '../conversations/conversationSelectors';
import { getDisplayedRange } from '../messages/thread';
import {
  selectDisplayedMessages,
  selectPinnedMessages,
  selectThread,
} from '../messages/threadSelectors';

const PARAMETERS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 50),
};
/** Covers the slowest request, a heartbeat timeout and a resync. */
const RECOVERY_MS = 90_000;

jest.setTimeout(60_000 + PARAMETERS.numRuns * 2000);

/** Runs generated steps under generated faults, lets the network recover, and calls `assertState`. */
function checkAfterFaults(assertState: (simulation: Simulation) => unknown) {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
  const property = fc.asyncProperty(faultPlanArbitrary, stepsArbitrary, async (plan, steps) => {
    jest.clearAllTimers();
    const simulation = await Simulation.start();
    const { app, server } = simulation;
    try {
      const endFaults = injectFaults(server, plan);
      for (const step of steps) {
        await simulation.runStep(step);
      }
      endFaults();
      await app.setOnline(true);
      await app.setForeground(true);
      await advanceTime(RECOVERY_MS);
      simulation.retryFailedMessages();
      await advanceTime(1000);
      await assertState(simulation);
    } finally {
      app.stop();
    }
  });
  return fc.assert(property, PARAMETERS);
}

it('delivers every message once and in order', () =>
  checkAfterFaults(({ app, queuedMessages, server }) => {
    expect(app.state.outbox.items).toEqual([]);
    for (const conversationId of server.conversationById.keys()) {
      const deliveredBodies = server.listAgentBodies(conversationId);
      const expectedBodies = queuedMessages
        .filter(message => message.conversationId === conversationId)
        .filter(({ body, mayBeLost }) => !mayBeLost || deliveredBodies.includes(body))
        .map(({ body }) => body);
      expect(deliveredBodies).toEqual(expectedBodies);
      expect(deliveredBodies).not.toContain(app.state.drafts[conversationId]?.text);
    }
  }));

it("converges on the server's inbox", () =>
  checkAfterFaults(simulation => {
    const { state, server } = simulation.app;
    const { scope, unread } = state.preferences.inboxView;
    const expectedRows = simulation
      .listConversationIds()
      .map(id => server.getConversation(id))
      .map(conversation => ({
        conversation,
        unreadCount:
          conversation.customer_message_count - (server.readCountById.get(conversation.id) ?? 0),
      }))
      .filter(row => scope === 'all' || row.conversation.assignee_id === AGENT_ID)
      .filter(row => !unread || row.unreadCount > 0);

    const rows = [...selectInboxIds(state)].sort().map(id => ({
      conversation: state.conversations.byId[id],
      unreadCount: selectUnreadCount(state, id),
    }));
    expect(rows).toMatchObject(expectedRows);
  }));

function expectThreadToMatchServer({ server, state }: TestApp, id: string) {
  const messages = server.listMessages(id);
  const { first, last } = getDisplayedRange(selectThread(state, id));
  expect(selectDisplayedMessages(state, id)).toEqual(messages.slice(first - 1, last));
  expect(new Set(selectPinnedMessages(state, id))).toEqual(
    new Set(messages.filter(({ pinned }) => pinned))
  );
}

it("converges on the server's messages and pins", () =>
  checkAfterFaults(async simulation => {
    const { app, syncedConversationId } = simulation;
    // The open chat must converge without being opened again.
    if (syncedConversationId && syncedConversationId === app.state.threads.openConversationId) {
      expectThreadToMatchServer(app, syncedConversationId);
    }
    for (const id of simulation.listConversationIds()) {
      await app.openConversation(id);
      expectThreadToMatchServer(app, id);
    }
  }));
