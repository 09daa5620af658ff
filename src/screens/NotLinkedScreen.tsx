import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Agent } from '../api/profileApi';
import { selectAuth } from '../auth/authSlice';
import { EntryLayout } from '../auth/components/EntryLayout';
import { refreshProfile } from '../auth/profileThunks';
import { signOut } from '../auth/sessionThunks';
import { Avatar } from '../components/Avatar';
import { Button } from '../components/Button';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { useToast } from '../components/Toast';
import { describeError } from '../i18n/describeError';
import { useAppDispatch, useAppStore } from '../state/hooks';

interface NotLinkedScreenProps {
  agent: Agent;
  isRevoked: boolean;
}

export function NotLinkedScreen({ agent, isRevoked }: NotLinkedScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const [isChecking, setIsChecking] = useState(false);

  async function checkForInvite(): Promise<void> {
    setIsChecking(true);
    try {
      await dispatch(refreshProfile());
      if (selectAuth(store.getState()).profile?.memberships.length === 0) {
        showToast({ text: t('auth.notLinked.stillNotLinked', { email: agent.email }) });
      }
    } catch (error) {
      showToast({ text: describeError(error) });
    }
    setIsChecking(false);
  }

  return (
    <EntryLayout
      description={t('auth.notLinked.description')}
      title={t(isRevoked ? 'auth.notLinked.revokedTitle' : 'auth.notLinked.title')}
    >
      <ListGroup>
        <ListRow
          description={agent.email}
          leading={<Avatar id={agent.id} name={agent.display_name} />}
          title={agent.display_name}
        />
      </ListGroup>
      <Button
        isLoading={isChecking}
        label={t('auth.notLinked.checkAgain')}
        onPress={() => void checkForInvite()}
      />
      <Button
        label={t('auth.signOut')}
        onPress={() => void dispatch(signOut())}
        variant="secondary"
      />
    </EntryLayout>
  );
}
