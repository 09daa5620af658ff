import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnreadAlertCount } from '../alerts/alertQueries';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { selectUnreadConversationCount } from '../conversations/conversationSelectors';
import { useAppSelector } from '../state/hooks';
import { createThemedStyles, sizes, spacing } from '../theme';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Inbox,
  Notifications: Bell,
  QuickReplies: Zap,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCounts: Partial<Record<keyof TabRoutes, number>> = {
    Inbox: useAppSelector(selectUnreadConversationCount),
    Notifications: useUnreadAlertCount(),
  };
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const label = t(`tabs.${name}`);
        const count = unreadCounts[name] ?? 0;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        return (
          <Touchable
            aria-label={count > 0 ? t('tabs.withUnread', { label, count }) : label}
            aria-selected={isSelected}
            key={route.key}
            onPress={() => {
              // A list scrolls to its top on the `tabPress` of the selected tab.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            role="tab"
            style={styles.tab}
          >
            <Icon color={color} icon={TAB_ICONS[name]} size={sizes.tabIcon} />
            <Text allowFontScaling={false} color={color} numberOfLines={1} variant="badge">
              {label}
            </Text>
            <View style={styles.badge}>
              <CountBadge count={count} tone={name === 'Notifications' ? 'danger' : 'accent'} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: 1,
      flexDirection: 'row',
    },
    tab: {
      alignItems: 'center',
      flex: 1,
      gap: 3,
      paddingBottom: spacing.xs,
      paddingTop: spacing.sm,
    },
    badge: { left: '50%', marginLeft: 3, position: 'absolute', top: 2 },
  })
);
