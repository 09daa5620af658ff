import { useTranslation } from 'react-i18next';

import { HEADER_BANNER_STYLE } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { describeError } from '../../i18n/describeError';

interface SaveErrorProps {
  error: unknown;
  /** For a long form, whose invalid field may be scrolled out of view. */
  hasInvalidField?: boolean;
}

/** A `StackPage` banner. It renders nothing while there is no failure. */
export function SaveError({ error, hasInvalidField = false }: SaveErrorProps) {
  const { t } = useTranslation();
  if (!error && !hasInvalidField) {
    return null;
  }
  const reason = hasInvalidField ? t('settings.invalidField') : describeError(error);
  return <ErrorBanner style={HEADER_BANNER_STYLE} text={t('settings.saveFailed', { reason })} />;
}
