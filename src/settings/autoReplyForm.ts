import type {
  AutoReply,
  AutoReplyTrigger,
  AutoReplyWrite,
  BusinessHours,
} from '../api/settingsApi';
import { i18n } from '../i18n';
import { cleanText, measureText } from '../messages/messageRules';
import { parseTimeOfDay } from './businessHours';
import { findKeywordError, parseKeywords } from './keywordRules';

export const MAX_BODY_LENGTH = 2000;
const MAX_KEYWORD_LIST_LENGTH = 500;
const DEFAULT_HOURS = { days: [1, 2, 3, 4, 5], from: '09:00', to: '18:00' };

/** The editor's fields as typed. It keeps the fields of every trigger while the trigger changes. */
export interface AutoReplyForm extends BusinessHours {
  trigger: AutoReplyTrigger;
  keyword: string;
  body: string;
  active: boolean;
}

export type AutoReplyErrors = Partial<Record<'body' | 'from' | 'keyword' | 'to', string>>;

export function buildAutoReplyForm(
  autoReply: AutoReply | undefined,
  defaultTimeZone: string
): AutoReplyForm {
  return {
    trigger: autoReply?.trigger ?? 'first_message',
    keyword: autoReply?.keyword ?? '',
    body: autoReply?.body ?? '',
    active: autoReply?.active ?? true,
    ...(autoReply?.hours ?? { ...DEFAULT_HOURS, tz: defaultTimeZone }),
  };
}

export function findAutoReplyErrors(form: AutoReplyForm): AutoReplyErrors {
  const bodyLength = measureText(form.body);
  const isBodyValid = bodyLength > 0 && bodyLength <= MAX_BODY_LENGTH;
  return {
    body: isBodyValid
      ? undefined
      : i18n.t('settings.autoReplies.bodyInvalid', { max: MAX_BODY_LENGTH }),
    ...(form.trigger === 'keyword' && { keyword: findKeywordListError(form.keyword) }),
    ...(form.trigger === 'outside_hours' && {
      from: findTimeError(form.from),
      to: findTimeError(form.to),
    }),
  };
}

/** Returns null while a time is invalid. */
export function parseHours({ days, tz, ...form }: AutoReplyForm): BusinessHours | null {
  const from = parseTimeOfDay(form.from);
  const to = parseTimeOfDay(form.to);
  return from && to ? { days, from, to, tz } : null;
}

/** Expects a form without errors. */
export function serializeAutoReplyForm(form: AutoReplyForm): AutoReplyWrite {
  return {
    trigger: form.trigger,
    keyword: form.trigger === 'keyword' ? cleanKeywordList(form.keyword) : null,
    hours: form.trigger === 'outside_hours' ? parseHours(form) : null,
    body: cleanText(form.body),
    active: form.active,
  };
}

function cleanKeywordList(text: string): string {
  return parseKeywords(text).join(', ');
}

function findKeywordListError(text: string): string | undefined {
  return measureText(cleanKeywordList(text)) > MAX_KEYWORD_LIST_LENGTH
    ? i18n.t('settings.autoReplies.keywordsTooLong', { max: MAX_KEYWORD_LIST_LENGTH })
    : findKeywordError(text);
}

function findTimeError(text: string): string | undefined {
  return parseTimeOfDay(text) ? undefined : i18n.t('settings.hours.invalidTime');
}
