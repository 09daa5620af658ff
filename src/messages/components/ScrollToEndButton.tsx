import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../../components/CountBadge';
import { IconButton } from '../../components/IconButton';
import { selectUnreadCount } from '../../conversations/conversationSelectors';
import { useAppSelector } from '../../state/hooks';
import { spacing } from '../../theme';

interface ScrollToEndButtonProps {
  conversationId: string;
  onPress: () => void;
}

export function ScrollToEndButton({ conversationId, onPress }: ScrollToEndButtonProps) {
  const { t } = useTranslation();
  const count = useAppSelector(state => selectUnreadCount(state, conversationId));
  return (
    <View style={styles.container}>
      <IconButton
        icon={ChevronDown}
        label={count > 0 ? t('messages.scrollToNew', { count }) : t('messages.scrollToEnd')}
        onPress={onPress}
        variant="outlined"
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { bottom: spacing.md, position: 'absolute', right: spacing.md },
  badge: { pointerEvents: 'none', position: 'absolute', right: -spacing.xs, top: -spacing.sm },
});
