import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OptionFrame, type OptionProps } from './OptionFrame';
import { spacing } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = Omit<OptionProps, 'role'> & { picture?: number };

/** A large radio button with a bundled picture and a line of explanation. */
export function OptionCard({ picture, ...option }: Props): ReactNode {
  const { title, description, isSelected } = option;
  return (
    <OptionFrame role="radio" {...option} style={styles.card}>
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
    </OptionFrame>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.page, borderRadius: 22 },
  picture: { width: 52, height: 52 },
});
