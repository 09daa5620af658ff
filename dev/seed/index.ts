/** `npm run dev:seed`: posts sample chats to the running development server. */
import { AgentClient } from '../clients/AgentClient';
import { CustomerClient } from '../clients/CustomerClient';
import { MAIN_TEST_STORE } from '../identity/testLogins';
import { runCommandLine, SetupError } from '../stack/commandLine';
import { findStoreId } from '../stack/database';
import { readDevSettings, type StackSettings } from '../stack/settings';
import { SAMPLE_CHATS, type SampleChat } from './sampleChats';

async function postChat(
  settings: StackSettings,
  admin: AgentClient,
  chat: SampleChat
): Promise<void> {
  const { storeId } = admin;
  const customer = await CustomerClient.startSession(settings.apiUrl, storeId, chat.customerName);
  const findConversationId = async () => (await admin.findConversation(chat.customerName)).id;

  for (const { agent: account, text } of chat.messages) {
    if (account) {
      const agent = await AgentClient.signIn(settings, account, storeId);
      await agent.sendMessage(await findConversationId(), text);
    } else {
      await customer.sendMessage(text, { visitor_email: chat.email, page_url: chat.pageUrl });
    }
  }
  if (chat.isClosed) {
    await admin.setStatus(await findConversationId(), 'closed');
  }
}

runCommandLine(async () => {
  const settings = readDevSettings();
  const health = await fetch(`${settings.apiUrl}/health/live`).catch(() => null);
  const storeId = health?.ok ? await findStoreId(settings.databaseUrl, MAIN_TEST_STORE.name) : null;
  if (storeId === null) {
    throw new SetupError(`No development server is ready at ${settings.apiUrl}. Run: npm run dev`);
  }

  const admin = await AgentClient.signIn(settings, MAIN_TEST_STORE.admin, storeId);
  for (const chat of SAMPLE_CHATS) {
    await postChat(settings, admin, chat);
  }
  console.log(`Posted ${SAMPLE_CHATS.length} chats to ${MAIN_TEST_STORE.name}.`);
});
