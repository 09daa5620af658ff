import User from 'lucide-react-native/icons/user';
import { StyleSheet, View } from 'react-native';

import { avatarColorsByScheme, radii, useActiveColorScheme } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  /** Selects the hue, so that a person has the same one on every screen. */
  id: string;
  name: string;
  size?: 22 | 36 | 44 | 64;
}

export function Avatar({ id, name, size = 44 }: AvatarProps) {
  const palette = avatarColorsByScheme[useActiveColorScheme()];
  const hue = palette[sumCharacterCodes(id) % palette.length];
  const initials = formatInitials(name);
  const fontSize = Math.max(9, Math.round(size * 0.36));
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: hue?.background, height: size, width: size }]}
    >
      {initials ? (
        <Text
          allowFontScaling={false}
          style={{ color: hue?.foreground, fontSize, lineHeight: size }}
          weight="bold"
        >
          {initials}
        </Text>
      ) : (
        <User color={hue?.foreground} size={size / 2} />
      )}
    </View>
  );
}

function sumCharacterCodes(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + character.charCodeAt(0), 0);
}

function formatInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  const firstAndLast = initials.length > 1 ? [initials[0], initials.at(-1)] : initials;
  // The zero-width non-joiner keeps two Arabic initials from forming a word.
  return firstAndLast.join('\u200c').toUpperCase();
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', borderRadius: radii.full, justifyContent: 'center' },
});
