import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomFoodList } from '../../components/foods/CustomFoodList';
import { Screen } from '../../components/shared/Screen';
import { IconButton } from '../../components/ui/IconButton';

export function MyFoodsScreen(): ReactNode {
  const { t } = useTranslation(['foods', 'common']);
  const navigation = useNavigation();

  function openNewFood(): void {
    navigation.navigate('CustomFood', { food: {} });
  }

  return (
    <Screen
      isPlain
      isScrollable={false}
      title={t('custom.listTitle')}
      headerAction={<IconButton icon="add" variant="tinted" label={t('common:add')} onPress={openNewFood} />}
    >
      <CustomFoodList onCreate={openNewFood} />
    </Screen>
  );
}
