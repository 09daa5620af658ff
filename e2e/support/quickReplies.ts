import type { Locator, Page } from '@playwright/test';

import type { AgentClient } from '../../dev/clients/AgentClient';
import type { Schemas } from '../../dev/clients/schemas';

type QuickReplyForm = Pick<Schemas['QuickReplyWrite'], 'title' | 'body'> & { favorite?: boolean };

export async function createQuickReplies(
  agent: AgentClient,
  forms: QuickReplyForm[]
): Promise<void> {
  for (const form of forms) {
    await agent.http.post(`/stores/${agent.storeId}/quick-replies`, form);
  }
}

export async function listQuickReplies(agent: AgentClient): Promise<Schemas['QuickReplyRead'][]> {
  const url = `/stores/${agent.storeId}/quick-replies`;
  return (await agent.http.get<Schemas['QuickReplyList']>(url)).data.items;
}

/** Matches a row of the tab, of the composer's sheet or of the suggestions. */
export function getQuickReply(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}, `) });
}
