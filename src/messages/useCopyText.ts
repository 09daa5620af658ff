import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Toast';
import { useServices } from '../native/services';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useToast();
  return text => {
    clipboard.copyText(text);
    showToast({ text: t('messages.actions.copied') });
  };
}
