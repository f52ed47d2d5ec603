import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIET_TONES } from './DietBadge';
import type { VenueSummary } from '../../api/generated';
import { tones } from '../../constants/theme';
import { venuePictures } from '../../constants/venuePictures';
import { useTheme } from '../../context/ThemeContext';
import { getPictureName } from '../../domain/venues';

const RADIUS_TO_SIZE_RATIO = 0.28;

type Props = { venue: Pick<VenueSummary, 'category' | 'cuisines' | 'diet'>; size?: number };

export function VenuePicture({ venue, size = 64 }: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[tones[DIET_TONES[venue.diet]].background];
  const shape = { width: size, height: size, borderRadius: size * RADIUS_TO_SIZE_RATIO };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor }]}>
      <Image source={venuePictures[getPictureName(venue)]} style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  picture: { width: '64%', height: '64%' },
});
