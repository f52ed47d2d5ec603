import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function ModerationProfileRow(): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('title')}
      subtitle={t('subtitle')}
      leading={<IconTile icon="shield-checkmark-outline" />}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}
