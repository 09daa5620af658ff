import { buildPush } from '../../test/alertBuilders';
import { describeAlert } from './alertText';

it.each([
  [{ kind: 'message', preview: 'Hello\nthere' }, 'Maya Chen', 'Hello there'],
  [{ kind: 'message', preview: null, attachment_kind: 'image' }, 'Maya Chen', 'Photo'],
  [{ kind: 'message', customer_name: '' }, 'A visitor', 'Hello'],
  [{ kind: 'critical', keywords: ['refund', 'scam'] }, 'Maya Chen wrote “refund”, “scam”', 'Hello'],
  [
    { kind: 'assignment', assigned_by_name: 'Ben Okafor' },
    'Chat with Maya Chen assigned to you',
    'From Ben Okafor. Hello',
  ],
  [{ kind: 'agent_delay', minutes: 90 }, 'Maya Chen is waiting', 'No reply for 1 hour 30 minutes.'],
  [
    { kind: 'customer_idle', minutes: 2880 },
    'Maya Chen went quiet',
    'No answer for 2 days. Follow up or close the chat.',
  ],
])('describes %j', (overrides, title, body) => {
  expect(describeAlert(buildPush(overrides))).toEqual({ title, body });
});

it('keeps translation syntax in a customer name as text', () => {
  const name = '$t(common.back){{keywords}}';

  expect(describeAlert(buildPush({ customer_name: name })).title).toBe(name);
});

it('truncates a long name and keeps the rest of the title', () => {
  const push = buildPush({ kind: 'agent_delay', customer_name: '🌿'.repeat(100) });

  expect(describeAlert(push).title).toBe(`${'🌿'.repeat(27)}… is waiting`);
});

it('isolates a right-to-left name from the sentence', () => {
  const push = buildPush({ kind: 'agent_delay', customer_name: 'ليلى' });

  expect(describeAlert(push).title).toBe('\u200e\u2068ليلى\u2069 is waiting');
});
