import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../shared/TabHeader';
import { IconButton } from '../ui/IconButton';
import { SearchField } from '../ui/SearchField';

type Props = { searchText: string; onChangeSearchText: (text: string) => void };

export function RecipesHeader({ searchText, onChangeSearchText }: Props): ReactNode {
  const { t } = useTranslation(['recipes', 'common']);
  const navigation = useNavigation();
  const actions = (
    <>
      <IconButton
        icon="heart-outline"
        color="onPrimary"
        size={40}
        label={t('favourites.title')}
        onPress={() => navigation.navigate('FavouriteRecipes')}
      />
      <IconButton
        icon="add-circle-outline"
        color="onPrimary"
        size={42}
        label={t('create')}
        onPress={() => navigation.navigate('RecipeEditor', {})}
      />
    </>
  );
  return (
    <TabHeader title={t('common:tabs.Recipes')} subtitle={t('browse.subtitle')} action={actions}>
      <SearchField
        isRaised
        placeholder={t('browse.search')}
        value={searchText}
        onChangeText={onChangeSearchText}
      />
    </TabHeader>
  );
}
