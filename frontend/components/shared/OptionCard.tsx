import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { playSelectionHaptic } from '../../services/feedback';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  title: string;
  description: string;
  /** A bundled image. */
  picture?: number;
  isSelected: boolean;
  onPress: () => void;
};

/** A large radio button with a picture and a line of explanation. */
export function OptionCard({ title, description, picture, isSelected, onPress }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}. ${description}`}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row gap="page">
        {picture !== undefined && <Image source={picture} alt="" style={styles.picture} />}
        <Column isFlexible>
          <Text variant="heading">{title}</Text>
          <Text color={isSelected ? 'onTrack' : 'secondaryText'}>{description}</Text>
        </Column>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'link' : 'neutral'}
        />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.page,
    borderRadius: 22,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.softTint },
  picture: { width: 52, height: 52 },
}));
