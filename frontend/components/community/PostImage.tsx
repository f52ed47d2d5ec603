import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii } from '../../constants/theme';
import { ServerImage } from '../shared/ServerImage';
import { Touchable } from '../ui/Touchable';

type Props = { imageUrl: string; onLongPress?: () => void };

/** A fixed shape keeps lists from shifting when the picture loads. A press shows all of it. */
export function PostImage({ imageUrl, onLongPress }: Props): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('post.openPhoto')}
      onPress={() => navigation.navigate('PostPhoto', { imageUrl })}
      onLongPress={onLongPress}
    >
      <ServerImage path={imageUrl} style={styles.image} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 4 / 3, borderRadius: radii.button },
});
