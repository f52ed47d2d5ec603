import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnRecipeList } from '../../components/recipes/OwnRecipeList';
import { Screen } from '../../components/shared/Screen';
import { IconButton } from '../../components/ui/IconButton';

export function OwnRecipesScreen(): ReactNode {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  return (
    <Screen
      isScrollable={false}
      title={t('own.title')}
      headerAction={
        <IconButton
          icon="add"
          variant="tinted"
          label={t('create')}
          onPress={() => navigation.navigate('RecipeEditor', {})}
        />
      }
    >
      <OwnRecipeList />
    </Screen>
  );
}
