import { AGENT_ID, buildMessage, buildOutboxItem } from '../../test';
import { buildTimelineRows } from './timelineRows';

const formatLocalTime = (hour, minute) => new Date(2027, 0, 11, hour, minute).toISOString();
const buildOwnMessage = overrides => buildMessage({ sender_agent_id: AGENT_ID, ...overrides });

function buildRows(messages, content = {}) {
  const defaults = { outboxItems: [], agentId: AGENT_ID, firstUnreadCount: null };
  return buildTimelineRows({ messages, ...defaults, ...content });
}

const listTypes = rows => rows.map(({ type }) => type);
const countGroups = rows => rows.filter(({ startsGroup }) => startsGroup).length;

it("marks the first and last of one sender's consecutive messages", () => {
  const rows = buildRows([buildMessage(), buildMessage(), buildMessage()]);

  expect(rows.slice(1)).toMatchObject([
    { startsGroup: true, endsGroup: false },
    { startsGroup: false, endsGroup: false },
    { startsGroup: false, endsGroup: true },
  ]);
});

it.each([
  ['5 minutes later', { created_at: formatLocalTime(9, 5) }, 1],
  ['6 minutes later', { created_at: formatLocalTime(9, 6) }, 2],
  ['from another agent', { sender_agent_id: 'other-agent' }, 2],
  ['that is a note', { is_note: true }, 2],
])('groups a message %s', (_, overrides, expectedGroupCount) => {
  const created_at = formatLocalTime(9, 0);
  const messages = [buildOwnMessage({ created_at }), buildOwnMessage({ created_at, ...overrides })];

  expect(countGroups(buildRows(messages))).toBe(expectedGroupCount);
});

it('starts a day and a group at local midnight', () => {
  const times = [formatLocalTime(23, 59), formatLocalTime(24, 0)];

  const rows = buildRows(times.map(created_at => buildMessage({ created_at })));

  expect(listTypes(rows)).toEqual(['day', 'message', 'day', 'message']);
  expect(countGroups(rows)).toBe(2);
});

it('ends a group at an activity line', () => {
  const activity = buildOwnMessage({ activity: { kind: 'closed', assignee_id: null } });

  const rows = buildRows([buildOwnMessage({}), activity, buildOwnMessage({})]);

  expect(listTypes(rows)).toEqual(['day', 'message', 'activity', 'message']);
  expect(countGroups(rows)).toBe(2);
});

it('puts one unread marker before the first unread customer message', () => {
  const messages = [
    buildMessage({ customer_message_count: 1 }),
    buildMessage({ customer_message_count: 2 }),
    buildOwnMessage({ customer_message_count: 2 }),
  ];

  const rows = buildRows(messages, { firstUnreadCount: 2 });

  expect(listTypes(rows)).toEqual(['day', 'message', 'unreadMarker', 'message', 'message']);
});

it('gives an outbox item the key of the message that confirms it', () => {
  const item = buildOutboxItem();

  const pendingRows = buildRows([], { outboxItems: [item] });
  const confirmedRows = buildRows([buildOwnMessage({ client_id: item.clientId })]);

  expect(pendingRows.map(({ key }) => key)).toEqual(confirmedRows.map(({ key }) => key));
});
