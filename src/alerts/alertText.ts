import type { Alert, Push } from '../api/alertApi';
import { i18n } from '../i18n';
import { truncateText } from '../i18n/truncateText';
import { summarizeContent } from '../messages/messageSummary';
import { formatMinutes } from '../time/formatMinutes';

/** A longer name would push the rest of the title out of view. */
const MAX_NAME_LENGTH = 28;
/** Hebrew, Arabic and the other right-to-left blocks of the Basic Multilingual Plane. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export interface AlertText {
  title: string;
  body: string;
}

/** The wording that a feed row and a system notification share. */
export function describeAlert(alert: Alert | Push): AlertText {
  const name =
    isolateDirection(truncateText(alert.customer_name, MAX_NAME_LENGTH)) ||
    i18n.t('alerts.anonymousCustomer');
  const keywords = alert.keywords
    .map(keyword => i18n.t('alerts.quotedKeyword', { keyword: isolateDirection(keyword) }))
    .join(', ');
  return {
    title: i18n.t(`alerts.titles.${alert.kind}`, { name, keywords }),
    body: describeBody(alert),
  };
}

function describeBody(alert: Alert | Push): string {
  const duration = formatMinutes(alert.minutes ?? 0, 'long');
  switch (alert.kind) {
    case 'agent_delay':
      return i18n.t(alert.is_unassigned ? 'alerts.unansweredAndUnassigned' : 'alerts.unanswered', {
        duration,
      });
    case 'customer_idle':
      return i18n.t('alerts.idle', { duration });
    case 'assignment':
      return i18n.t('alerts.assignedBy', {
        name: alert.assigned_by_name ?? i18n.t('stores.unknownAgent'),
        preview: describePreview(alert),
      });
    default:
      return describePreview(alert);
  }
}

function describePreview({ preview, attachment_kind: kind }: Alert | Push): string {
  return summarizeContent(preview, kind ? { kind, name: i18n.t('alerts.document') } : undefined);
}

/** Keeps right-to-left `text` from reordering the sentence around it. */
function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u200e\u2068${text}\u2069` : text;
}
