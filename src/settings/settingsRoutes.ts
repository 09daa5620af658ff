import type { TimerName } from './timerRules';

export type SettingsRoutes = {
  AlertTimer: { timerName: TimerName };
  AutoReplies: undefined;
  /** Without `autoReplyId`, creates an auto-reply. */
  AutoReplyEditor: { autoReplyId?: string };
  Invite: undefined;
  Keywords: undefined;
  NotificationSettings: undefined;
  Team: undefined;
};
