import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../api/conversationApi';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../native/services';
import { spacing } from '../../theme';
import { useTimeFormats } from '../../time/timeFormats';

interface CustomerDetailsProps {
  conversation: Conversation;
}

/** Reports results in its own rows, because a toast would be hidden behind the sheet. */
export function CustomerDetails({ conversation }: CustomerDetailsProps) {
  const { t } = useTranslation();
  const { clipboard, links } = useServices();
  const { formatDate, formatClockTime } = useTimeFormats();
  const [isCopied, setIsCopied] = useState(false);
  const [hasLinkFailed, setHasLinkFailed] = useState(false);
  const { email, page_url: pageUrl } = conversation.customer;
  const { created_at: createdAt } = conversation;
  useAnnouncement(isCopied ? t('messages.actions.copied') : undefined);

  return (
    <ListGroup>
      {email ? (
        <Touchable
          aria-label={t('customers.copyEmail', { email })}
          onPress={() => {
            clipboard.copyText(email);
            setIsCopied(true);
          }}
        >
          <CustomerField icon={Mail} label={t('customers.email')} value={email}>
            {isCopied ? (
              <Badge label={t('messages.actions.copied')} tone="success" />
            ) : (
              <Icon color="accent" icon={Copy} size={18} />
            )}
          </CustomerField>
        </Touchable>
      ) : (
        <CustomerField icon={Mail} label={t('customers.email')} value={t('customers.noEmail')} />
      )}
      <CustomerField
        icon={Calendar}
        label={t('customers.firstContact')}
        value={`${formatDate(createdAt)}, ${formatClockTime(createdAt)}`}
      />
      {pageUrl && (
        <Touchable
          aria-label={t('customers.openPage', { url: pageUrl })}
          onPress={() => void links.openUrl(pageUrl).catch(() => setHasLinkFailed(true))}
          role="link"
        >
          <CustomerField icon={Globe} label={t('customers.page')} value={formatUrl(pageUrl)}>
            <Icon color="accent" icon={ExternalLink} size={18} />
          </CustomerField>
          {hasLinkFailed && (
            <Text color="danger" role="alert" style={styles.error} variant="caption">
              {t('customers.openPageFailed')}
            </Text>
          )}
        </Touchable>
      )}
    </ListGroup>
  );
}

interface CustomerFieldProps {
  icon: LucideIcon;
  label: string;
  value: string;
  children?: ReactNode;
}

function CustomerField({ icon, label, value, children }: CustomerFieldProps) {
  return (
    <View style={styles.row}>
      <Icon icon={icon} />
      <View style={styles.text}>
        <Text color="textMuted" variant="caption">
          {label}
        </Text>
        <Text numberOfLines={3} style={styles.value} variant="name" weight="medium">
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}

function formatUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '');
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
  value: { fontSize: 15, textAlign: 'left' },
  error: { paddingBottom: spacing.sm },
});
