import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSheet, type SheetController } from '../../components/Sheet';
import { selectUnsentCount } from '../../outbox/outboxSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { signOut } from '../sessionThunks';

/** `requestSignOut` signs out, or opens the `SignOutSheet` of `sheet` if messages are unsent. */
export function useSignOut(): { requestSignOut: () => void; sheet: SheetController } {
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectUnsentCount);
  const sheet = useSheet();
  return { requestSignOut: unsentCount > 0 ? sheet.open : () => void dispatch(signOut()), sheet };
}

interface SignOutSheetProps {
  controller: SheetController;
}

export function SignOutSheet({ controller }: SignOutSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(selectUnsentCount);
  return (
    <ConfirmSheet
      cancelLabel={t('auth.signOutSheet.cancel')}
      confirmLabel={t('auth.signOutSheet.confirm')}
      controller={controller}
      description={t('auth.signOutSheet.description', { count: unsentCount })}
      onConfirm={() => void dispatch(signOut())}
      title={t('auth.signOutSheet.title')}
    />
  );
}
