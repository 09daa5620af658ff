import type { Schemas } from './schemas';

export type ServerEvent = Schemas['AgentEvent'];
export type SocketCommand = Schemas['AgentCommand'];
export type StoreResource = Schemas['StoreUpdatedEvent']['resource'];

export const CLOSE_CODES = {
  unauthorized: 4401,
  forbidden: 4403,
  membershipChanged: 4409,
} as const;
