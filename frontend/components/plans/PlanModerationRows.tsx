import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function PlanModerationRows(): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('catalogue.title')}
      subtitle={t('editor.subtitle')}
      leading={<IconTile icon="calendar-outline" />}
      onPress={() => navigation.navigate('ManagePlans')}
    />
  );
}
