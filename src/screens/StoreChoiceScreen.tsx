import { useTranslation } from 'react-i18next';

import { EntryLayout } from '../auth/components/EntryLayout';
import { SignOutSheet, useSignOut } from '../auth/components/SignOutSheet';
import { Button } from '../components/Button';
import { StoreList } from '../stores/components/StoreList';

interface StoreChoiceScreenProps {
  revokedStoreName: string | null;
}

/** The store picker while no store is open: after sign-in, or after a revocation. */
export function StoreChoiceScreen({ revokedStoreName }: StoreChoiceScreenProps) {
  const { t } = useTranslation();
  const { requestSignOut, sheet } = useSignOut();
  return (
    <EntryLayout
      description={
        revokedStoreName === null
          ? t('stores.pickerDescription')
          : t('auth.notLinked.revokedDescription', { name: revokedStoreName })
      }
      title={t(revokedStoreName === null ? 'stores.pickerTitle' : 'auth.notLinked.revokedTitle')}
    >
      <StoreList />
      <Button label={t('auth.signOut')} onPress={requestSignOut} variant="plain" />
      <SignOutSheet controller={sheet} />
    </EntryLayout>
  );
}
