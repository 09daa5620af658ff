import { FakeServer, startSignedInApp } from '../../test';
import { selectIsErased } from '../conversations/conversationSelectors';
import { eraseCustomer } from './customerThunks';

const ERASURE_ROUTE = 'DELETE /conversations/:id/customer';

it('removes a chat that the server has already erased', async () => {
  const server = new FakeServer();
  const { id } = server.createConversation();
  const app = await startSignedInApp(server);
  server.http.failNext(ERASURE_ROUTE, 404, 'conversation_not_found');

  await app.dispatch(eraseCustomer(id));

  expect(selectIsErased(app.state, id)).toBe(true);
});

it('keeps the chat when the server refuses the erasure', async () => {
  const server = new FakeServer();
  const { id } = server.createConversation();
  const app = await startSignedInApp(server);
  server.http.failNext(ERASURE_ROUTE, 403, 'admin_required');

  await expect(app.dispatch(eraseCustomer(id))).rejects.toMatchObject({ code: 'admin_required' });

  expect(selectIsErased(app.state, id)).toBe(false);
});
