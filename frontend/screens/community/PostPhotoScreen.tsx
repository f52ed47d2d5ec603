import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/shared/Screen';
import { ServerImage } from '../../components/shared/ServerImage';
import { createThemedStyles } from '../../context/ThemeContext';

export function PostPhotoScreen({ route }: StaticScreenProps<{ imageUrl: string }>): ReactNode {
  const { t } = useTranslation('community');
  const styles = useStyles();
  return (
    <Screen title={t('post.photo')} isScrollable={false}>
      <ServerImage
        path={route.params.imageUrl}
        alt={t('post.photo')}
        contentFit="contain"
        style={styles.photo}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { flex: 1, backgroundColor: colors.backdrop },
}));
