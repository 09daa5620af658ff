import { getErrorCode } from '../api/ApiError';
import { i18n } from '.';
import { errors } from './en/errors';

export function describeErrorCode(code: string | null): string {
  const isKnown = code !== null && Object.hasOwn(errors, code);
  return i18n.t(`errors.${isKnown ? (code as keyof typeof errors) : 'unexpected_error'}`);
}

/** Explains a failed request to the agent. The server's `detail` is never displayed. */
export function describeError(error: unknown): string {
  return describeErrorCode(getErrorCode(error));
}
