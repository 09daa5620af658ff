import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Car from 'lucide-react-native/icons/car';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Smile from 'lucide-react-native/icons/smile';
import Volleyball from 'lucide-react-native/icons/volleyball';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, radii, sizes } from '../theme';
import { CATEGORIES, type Category } from './emojiCatalog';

const ICONS: Record<Category, LucideIcon> = {
  people: Smile,
  nature: PawPrint,
  food: Apple,
  travel: Car,
  activities: Volleyball,
  objects: Lightbulb,
  symbols: Heart,
  flags: Flag,
};

interface CategoryTabsProps {
  isSelected: (category: Category) => boolean;
  onSelect: (category: Category) => void;
}

export function CategoryTabs({ isSelected, onSelect }: CategoryTabsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      contentContainerStyle={styles.tabs}
      horizontal
      keyboardShouldPersistTaps="handled"
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
    >
      {CATEGORIES.map(category => (
        <Touchable
          aria-label={t(`emoji.categories.${category}`)}
          aria-selected={isSelected(category)}
          key={category}
          onPress={() => onSelect(category)}
          role="tab"
          style={[styles.tab, isSelected(category) && styles.selected]}
        >
          <Icon color={isSelected(category) ? 'accent' : 'textMuted'} icon={ICONS[category]} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: { flexGrow: 0, flexShrink: 0 },
    tabs: { flexGrow: 1, justifyContent: 'space-between' },
    tab: {
      alignItems: 'center',
      borderRadius: radii.field,
      height: sizes.touchTarget,
      justifyContent: 'center',
      width: sizes.touchTarget,
    },
    selected: { backgroundColor: colors.accentSoft },
  })
);
