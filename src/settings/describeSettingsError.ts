import { getErrorCode } from '../api/ApiError';
import { i18n } from '../i18n';
import { describeError } from '../i18n/describeError';
import { settings } from '../i18n/en/settings';

/** Adds the codes of the rule and team routes to those that `describeError` explains. */
export function describeSettingsError(error: unknown): string {
  const code = getErrorCode(error);
  return Object.hasOwn(settings.errors, code)
    ? i18n.t(`settings.errors.${code as keyof typeof settings.errors}`)
    : describeError(error);
}
