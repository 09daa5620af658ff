import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radii } from '../theme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A row of a `ListGroup` that toggles wherever it is pressed. */
export function SwitchRow({ title, isOn, onChange, isDisabled = false }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-checked={isOn}
      aria-label={title}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      role="switch"
    >
      <ListRow
        title={title}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <View style={[styles.thumb, isOn && styles.activeThumb]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: {
      backgroundColor: colors.surfaceRaised,
      borderColor: colors.textMuted,
      borderRadius: radii.full,
      borderWidth: 1,
      padding: 3,
      width: 50,
    },
    activeTrack: {
      alignItems: 'flex-end',
      backgroundColor: colors.accent,
      borderColor: colors.accent,
    },
    thumb: { backgroundColor: colors.textMuted, borderRadius: radii.full, height: 22, width: 22 },
    activeThumb: { backgroundColor: colors.onAccent },
  })
);
