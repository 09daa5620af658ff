import { alerts } from './alerts';
import { auth } from './auth';
import { common } from './common';
import { connection } from './connection';
import { conversations } from './conversations';
import { customers } from './customers';
import { emoji } from './emoji';
import { errors } from './errors';
import { inbox } from './inbox';
import { media } from './media';
import { messages } from './messages';
import { quickReplies } from './quickReplies';
import { search } from './search';
import { settings } from './settings';
import { stores } from './stores';
import { tabs } from './tabs';
import { time } from './time';

export const en = {
  alerts,
  auth,
  common,
  connection,
  conversations,
  customers,
  emoji,
  errors,
  inbox,
  media,
  messages,
  quickReplies,
  search,
  settings,
  stores,
  tabs,
  time,
} as const;
