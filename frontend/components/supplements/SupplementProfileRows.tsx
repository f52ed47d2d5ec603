import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function SupplementProfileRows(): ReactNode {
  const { t } = useTranslation('supplements');
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        title={t('title')}
        leading={<IconTile icon="medical-outline" tone="b12" />}
        onPress={() => navigation.navigate('Supplements')}
      />
      <ListRow
        title={t('reminders.title')}
        leading={<IconTile icon="notifications-outline" />}
        onPress={() => navigation.navigate('Reminders')}
      />
    </>
  );
}
