import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { playSelectionHaptic } from '../../services/feedback';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  role: 'checkbox' | 'radio';
  label: string;
  picture?: number;
  isSelected: boolean;
  onPress: () => void;
};

/** A small option. Up to three share a wrapping Row. */
export function OptionTile({ role, label, picture, isSelected, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.tile, isSelected && styles.selected]}
    >
      {picture !== undefined && <Image source={picture} alt="" style={styles.picture} />}
      <Text variant={picture === undefined ? 'strong' : 'label'} align="center">
        {label}
      </Text>
      {isSelected && (
        <View style={styles.checkMark}>
          <Icon name="checkmark-circle" size={18} color="link" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.softTint },
  picture: { width: 44, height: 44 },
  checkMark: { position: 'absolute', top: 5, right: 6 },
}));
