import { advanceTime, CONVERSATION_ID, startAppInChat } from '../../test';
import { selectDraft } from './draftsSlice';

it('keeps a draft in its own conversation', async () => {
  const app = await startAppInChat();
  const { id: otherId } = app.server.createConversation();

  app.changeDraft(CONVERSATION_ID, { text: 'Let me check' });
  await app.openConversation(otherId);

  expect(selectDraft(app.state, otherId).text).toBe('');
  expect(selectDraft(app.state, CONVERSATION_ID).text).toBe('Let me check');
});

it('restores a draft after a restart', async () => {
  const app = await startAppInChat();
  app.changeDraft(CONVERSATION_ID, { text: 'Let me check', isNote: true });

  await app.restart();

  expect(selectDraft(app.state, CONVERSATION_ID)).toMatchObject({
    text: 'Let me check',
    isNote: true,
  });
});

it('stays in note mode after a note is sent', async () => {
  const app = await startAppInChat();

  await app.sendMessage(CONVERSATION_ID, 'Refund approved', { isNote: true });

  expect(selectDraft(app.state, CONVERSATION_ID)).toMatchObject({ text: '', isNote: true });
});

it('keeps text over 4,000 characters in the draft instead of sending it', async () => {
  const app = await startAppInChat();

  await app.sendMessage(CONVERSATION_ID, 'a'.repeat(4001));

  expect(selectDraft(app.state, CONVERSATION_ID).text).toHaveLength(4001);
  expect(app.server.listAgentBodies(CONVERSATION_ID)).toEqual([]);
});

it('does not offer sent text again after a kill between the two storage writes', async () => {
  const app = await startAppInChat();
  app.changeDraft(CONVERSATION_ID, { text: 'Once ' });
  await advanceTime();
  jest.spyOn(app.services.storage, 'removeItem').mockReturnValueOnce(new Promise(() => undefined));
  await app.sendMessage(CONVERSATION_ID, 'Once ');

  await app.restart();

  expect(app.server.listAgentBodies(CONVERSATION_ID)).toEqual(['Once']);
  expect(selectDraft(app.state, CONVERSATION_ID).text).toBe('');
});

it('restores a new draft beside an unsent message', async () => {
  const app = await startAppInChat();
  await app.setOnline(false);
  await app.sendMessage(CONVERSATION_ID, 'First');
  app.changeDraft(CONVERSATION_ID, { text: 'Second' });

  await app.restart();

  expect(selectDraft(app.state, CONVERSATION_ID).text).toBe('Second');
});

it('erases the draft of an erased conversation', async () => {
  const app = await startAppInChat();
  app.changeDraft(CONVERSATION_ID, { text: 'Let me check' });

  app.server.eraseConversation(CONVERSATION_ID);
  await advanceTime();

  expect(app.state.drafts).toEqual({});
});
