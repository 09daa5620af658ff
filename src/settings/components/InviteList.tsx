import Mail from 'lucide-react-native/icons/mail';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import type { Invite } from '../../api/memberApi';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FieldGroup } from '../../components/FieldGroup';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/Toast';
import { describeError } from '../../i18n/describeError';
import { useActiveStore } from '../../stores/activeStore';
import { useTimeFormats } from '../../time/timeFormats';
import { teamQueries } from '../teamQueries';

/** The pending invites. The server lists them for admins only. */
export function InviteList() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { formatDate } = useTimeFormats();
  const { storeId } = useActiveStore();
  const query = teamQueries.endpoints.listInvites.useQuery(storeId);
  const [cancelInvite, cancellation] = teamQueries.endpoints.cancelInvite.useMutation();

  async function submitCancellation({ id: inviteId, email }: Invite): Promise<void> {
    const { error } = await cancelInvite({ storeId, inviteId });
    showToast({
      text: error ? describeError(error) : t('settings.team.inviteCancelled', { email }),
    });
  }

  if (query.isError && !query.currentData) {
    return (
      <ErrorBanner onRetry={() => void query.refetch()} text={t('settings.team.invitesFailed')} />
    );
  }
  if (!query.currentData?.length) {
    return null;
  }
  return (
    <FieldGroup label={t('settings.team.invites')}>
      <ListGroup>
        {query.currentData.map(invite => (
          <ListRow
            description={t('settings.team.inviteDetails', {
              role: t(`stores.roles.${invite.role}`),
              date: formatDate(invite.expires_at),
            })}
            icon={Mail}
            key={invite.id}
            title={invite.email}
            trailing={
              <IconButton
                icon={X}
                isDisabled={cancellation.isLoading}
                label={t('settings.team.cancelInvite', { email: invite.email })}
                onPress={() => void submitCancellation(invite)}
              />
            }
          />
        ))}
      </ListGroup>
    </FieldGroup>
  );
}
