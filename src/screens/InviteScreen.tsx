import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../api/ApiError';
import type { Role } from '../api/memberApi';
import { Button } from '../components/Button';
import { StackPage } from '../components/StackPage';
import { TextField } from '../components/TextField';
import { useToast } from '../components/Toast';
import { useDiscardConfirmation } from '../components/useDiscardConfirmation';
import { describeError } from '../i18n/describeError';
import { RolePicker } from '../settings/components/RolePicker';
import { parseEmailAddress } from '../settings/emailAddress';
import { teamQueries } from '../settings/teamQueries';
import { useActiveStore } from '../stores/activeStore';

export function InviteScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { storeId } = useActiveStore();
  const [createInvite, { isLoading }] = teamQueries.endpoints.createInvite.useMutation();
  const [emailText, setEmailText] = useState('');
  const [role, setRole] = useState<Role>('agent');
  const [errorText, setErrorText] = useState<string>();
  const { discardSheet, goBackWithoutConfirmation } = useDiscardConfirmation(emailText !== '');

  async function sendInvite(): Promise<void> {
    const email = parseEmailAddress(emailText);
    if (email === null) {
      setErrorText(t('settings.invite.emailInvalid'));
      return;
    }
    setErrorText(undefined);
    const { error } = await createInvite({ storeId, form: { email, role } });
    if (error) {
      // The server checks an address more strictly than `parseEmailAddress` does.
      const isAddressRefused = getErrorCode(error) === 'invalid_request';
      setErrorText(isAddressRefused ? t('settings.invite.emailInvalid') : describeError(error));
    } else {
      showToast({ text: t('settings.invite.sent', { email }) });
      goBackWithoutConfirmation();
    }
  }

  return (
    <StackPage description={t('settings.invite.description')} title={t('settings.invite.title')}>
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        error={errorText}
        keyboardType="email-address"
        label={t('settings.invite.email')}
        onChangeText={text => {
          setEmailText(text);
          setErrorText(undefined);
        }}
        placeholder={t('settings.invite.emailPlaceholder')}
        value={emailText}
      />
      <RolePicker onSelect={setRole} selectedRole={role} />
      <Button
        isLoading={isLoading}
        label={t('settings.invite.send')}
        onPress={() => void sendInvite()}
      />
      {discardSheet}
    </StackPage>
  );
}
