import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function FoodProfileRows(): ReactNode {
  const { t } = useTranslation('foods');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('custom.listTitle')}
      leading={<IconTile icon="pricetag-outline" />}
      onPress={() => navigation.navigate('MyFoods')}
    />
  );
}
