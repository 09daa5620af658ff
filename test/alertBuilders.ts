import type { Alert, Push } from '../src/api/alertApi';
import { CONVERSATION_ID, generateId, getCurrentTime, STORE_ID } from './builders';
import type { FakeServer } from './FakeServer';

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: generateId('alert'),
    kind: 'critical',
    store_id: STORE_ID,
    conversation_id: CONVERSATION_ID,
    customer_name: 'Maya Chen',
    customer_message_count: 1,
    message_id: null,
    preview: 'I want a refund',
    attachment_kind: null,
    keywords: ['refund'],
    minutes: null,
    is_unassigned: false,
    created_at: getCurrentTime(),
    read: false,
    ...overrides,
  };
}

/** Announces the first customer message of `CONVERSATION_ID`. */
export function buildPush(overrides: Partial<Push> = {}): Push {
  const { read, ...fields } = buildAlert({ keywords: [], preview: 'Hello' });
  return { ...fields, type: 'push', kind: 'message', assigned_by_name: null, ...overrides };
}

/** Serves `alerts`, which the test may change later, and the routes that mark them read. */
export function serveAlerts(server: FakeServer, alerts: Alert[], pageSize = 50): void {
  server.http.setHandler('GET /stores/:id/alerts', ({ query }) => {
    const start = Number(query.cursor ?? 0);
    const end = start + pageSize;
    return {
      items: alerts.slice(start, end),
      next_cursor: end < alerts.length ? String(end) : null,
      unread_count: alerts.filter(({ read }) => !read).length,
    };
  });
  server.http.setHandler('PUT /stores/:id/alerts/read-state', () => {
    alerts.forEach(alert => (alert.read = true));
  });
  server.http.setHandler('PUT /stores/:id/alerts/:alertId/read-state', ({ params }) => {
    alerts.filter(({ id }) => id === params.alertId).forEach(alert => (alert.read = true));
  });
}
