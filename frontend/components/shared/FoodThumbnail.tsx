import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ServerImage } from './ServerImage';
import { foodThumbnails } from '../../constants/foodThumbnails';
import { radii } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

type Props = {
  /** The name of a bundled picture, or the server path of a recipe's picture. */
  thumbnail: string | null;
  size?: number;
};

/** The generic picture lies under a server picture, and shows if that is unavailable. */
export function FoodThumbnail({ thumbnail, size = 42 }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Image source={foodThumbnails[thumbnail ?? ''] ?? foodThumbnails.plate} style={styles.picture} />
      {thumbnail?.startsWith('/') && (
        <ServerImage path={thumbnail} style={[StyleSheet.absoluteFill, styles.photo]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.track,
  },
  picture: { width: '66%', height: '66%' },
  photo: { backgroundColor: colors.transparent },
}));
