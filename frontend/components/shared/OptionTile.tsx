import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionFrame, type OptionProps } from './OptionFrame';
import { radii, spacing } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type Props = OptionProps & { picture?: number };

/** A small option. Up to three share a line of a Row. */
export function OptionTile({ picture, ...option }: Props): ReactNode {
  return (
    <OptionFrame {...option} style={styles.tile}>
      {picture !== undefined && <Image source={picture} alt="" style={styles.picture} />}
      <Text variant={picture === undefined ? 'button' : 'label'} align="center">
        {option.title}
      </Text>
      {option.description !== undefined && (
        <Text color="onTrack" align="center">
          {option.description}
        </Text>
      )}
      {option.isSelected && (
        <View style={styles.checkMark}>
          <Icon name="checkmark-circle" size={18} color="link" />
        </View>
      )}
    </OptionFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 14,
    borderRadius: radii.button,
  },
  picture: { width: 44, height: 44 },
  checkMark: { position: 'absolute', top: 5, right: 6 },
});
