import { AGENT_ID, buildConversation, COLLEAGUE_ID } from '../../test';
import { compareSortKeys, DEFAULT_INBOX_VIEW, getSortKey, matchesView } from './inboxView';

const formatHour = hour => `2027-01-11T0${hour}:00:00Z`;

function buildTimedConversation(id, [created, lastCustomerMessage, lastMessage, unanswered]) {
  return buildConversation({
    id,
    created_at: formatHour(created),
    last_customer_message_at: formatHour(lastCustomerMessage),
    last_message_at: formatHour(lastMessage),
    unanswered_since: unanswered ? formatHour(unanswered) : null,
  });
}

function sortIds(sort, conversations) {
  return conversations
    .map(conversation => getSortKey(sort, conversation))
    .sort(compareSortKeys)
    .map(({ id }) => id);
}

it.each([
  ['newest', ['a', 'c', 'b']],
  ['latest', ['c', 'b', 'a']],
  ['oldest', ['a', 'b', 'c']],
  ['longest_waiting', ['b', 'c', 'a']],
])('sorts by %s', (sort, expectedIds) => {
  const conversations = [
    buildTimedConversation('b', [2, 5, 5, 4]),
    buildTimedConversation('a', [1, 2, 9, null]),
    buildTimedConversation('c', [3, 7, 7, 6]),
  ];

  expect(sortIds(sort, conversations)).toEqual(expectedIds);
});

it.each([
  ['newest', ['b', 'a']],
  ['oldest', ['a', 'b']],
])('breaks a tie in %s by id, in the direction of the sort', (sort, expectedIds) => {
  const conversations = [buildConversation({ id: 'a' }), buildConversation({ id: 'b' })];

  expect(sortIds(sort, conversations)).toEqual(expectedIds);
});

it.each([
  [{}, { status: 'closed' }, true],
  [{ scope: 'mine' }, { assignee_id: AGENT_ID }, true],
  [{ scope: 'mine' }, { assignee_id: COLLEAGUE_ID }, false],
  [{ unread: true }, {}, false],
  [{ unassigned: true }, { assignee_id: null }, true],
  [{ unassigned: true }, { assignee_id: AGENT_ID }, false],
  [{ critical: true }, { has_critical: true }, true],
  [{ critical: true }, { has_critical: false }, false],
  [{ status: ['open', 'closed'] }, { status: 'closed' }, true],
  [{ status: ['open'] }, { status: 'waiting_customer' }, false],
])('view %j matches a read chat with %j: %s', (view, overrides, expected) => {
  const context = { agentId: AGENT_ID, unreadCount: 0 };

  expect(
    matchesView({ ...DEFAULT_INBOX_VIEW, ...view }, buildConversation(overrides), context)
  ).toBe(expected);
});
