import type { Page } from '@playwright/test';

import type { AgentClient } from '../../dev/clients/AgentClient';
import type { TestStore } from '../support';

export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff the Third';

/** Fills the inbox with one chat of each kind, oldest first. Returns the colleague who has some. */
export async function fillInbox(store: TestStore): Promise<AgentClient> {
  const { admin } = store;
  const colleague = await store.addAgent('Jo Park');
  await admin.http.patch(`/stores/${store.id}/settings`, { keywords: ['refund'] });

  const closed = await store.startChat('Perfect, thank you so much!', 'Amira Haddad');
  await admin.setAssignee(closed.conversationId, colleague.id);
  await admin.setStatus(closed.conversationId, 'closed');
  await markRead(admin, closed.conversationId);
  const ofColleague = await store.startChat('Is the large size coming back?', 'Daniel Weiss');
  await colleague.sendMessage(ofColleague.conversationId, 'The large size is back on Friday');
  await markRead(admin, ofColleague.conversationId);
  const answered = await store.startChat('When does my order ship?', 'Hana Sato');
  await admin.sendMessage(answered.conversationId, 'It ships today, tracking to follow');
  await markRead(admin, answered.conversationId);
  await store.startChat('Do you ship the oak stand to Italy?', 'Luca Bianchi');
  const critical = await store.startChat('Order #48213, the terracotta planter', 'Maya Okafor');
  await critical.customer.sendMessage('It arrived cracked. I want a refund please');
  await admin.setAssignee(critical.conversationId, admin.id);
  return colleague;
}

export async function markRead(agent: AgentClient, conversationId: string): Promise<void> {
  await agent.http.put(`/conversations/${conversationId}/read-state`, { sequence: 1 });
}

/** Moves the times in matching responses into the past, since the server's clock cannot be set. */
export async function backdateResponses(
  page: Page,
  url: RegExp,
  offsetsMs: number[]
): Promise<void> {
  await page.route(url, async route => {
    const response = await route.fetch();
    const body = (await response.json()) as { items?: Record<string, unknown>[] };
    body.items?.forEach((item, index) => {
      for (const field of ['created_at', 'last_message_at', 'unanswered_since']) {
        if (typeof item[field] === 'string') {
          item[field] = new Date(Date.parse(item[field]) - (offsetsMs[index] ?? 0)).toISOString();
        }
      }
    });
    await route.fulfill({ response, json: body });
  });
}
