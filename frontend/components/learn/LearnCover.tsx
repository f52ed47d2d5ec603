import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { LearnCategory } from '../../api/generated';
import { type IllustrationName, illustrations } from '../../constants/illustrations';
import { createThemedStyles } from '../../context/ThemeContext';
import { ServerImage } from '../shared/ServerImage';

const CATEGORY_ILLUSTRATIONS: Record<LearnCategory, IllustrationName> = {
  beginners: 'seedling',
  nutrition: 'greenSalad',
  cooking: 'basket',
  alternative: 'balanceScale',
};

type Props = { item: { coverUrl: string | null; category: LearnCategory }; style: StyleProp<ViewStyle> };

/** The cover of a course or guide, or its category's picture while it has none. */
export function LearnCover({ item, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {item.coverUrl ? (
        <ServerImage path={item.coverUrl} style={styles.cover} />
      ) : (
        <Image
          source={illustrations[CATEGORY_ILLUSTRATIONS[item.category]]}
          alt=""
          contentFit="contain"
          style={styles.illustration}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.tint },
  cover: { position: 'absolute', width: '100%', height: '100%' },
  illustration: { position: 'absolute', top: '25%', left: '25%', width: '50%', height: '50%' },
}));
