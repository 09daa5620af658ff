import { isSameDay } from 'date-fns/isSameDay';

import type { Alert } from '../api/alertApi';

export type FeedRow =
  { type: 'day'; key: string; time: string } | { type: 'alert'; key: string; alert: Alert };

/** Puts a heading before each day's first alert. */
export function buildFeedRows(alerts: Alert[]): FeedRow[] {
  return alerts.flatMap((alert, index): FeedRow[] => {
    const previousAlert = alerts[index - 1];
    const alertRow: FeedRow = { type: 'alert', key: alert.id, alert };
    return previousAlert && isSameDay(previousAlert.created_at, alert.created_at)
      ? [alertRow]
      : [{ type: 'day', key: `day-${alert.id}`, time: alert.created_at }, alertRow];
  });
}
