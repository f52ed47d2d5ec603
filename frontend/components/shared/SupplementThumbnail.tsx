import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SupplementKind } from '../../api/generated';
import { supplementPictures } from '../../constants/supplementPictures';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

type Props = { kind?: SupplementKind };

export function SupplementThumbnail({ kind = 'b12' }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Image source={supplementPictures[kind]} style={styles.picture} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { padding: spacing.sm, borderRadius: radii.field, backgroundColor: colors.b12Tint },
  picture: { width: 26, height: 26 },
}));
