import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function RecipeProfileRows(): ReactNode {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        title={t('favourites.title')}
        leading={<IconTile icon="heart-outline" />}
        onPress={() => navigation.navigate('FavouriteRecipes')}
      />
      <ListRow
        title={t('own.title')}
        leading={<IconTile icon="restaurant-outline" />}
        onPress={() => navigation.navigate('OwnRecipes')}
      />
    </>
  );
}
