import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LinkedRecipe } from '../../api/generated';
import { radii } from '../../constants/theme';
import { ServerImage } from '../shared/ServerImage';
import { ListRow } from '../ui/ListRow';

type Props = { recipes: LinkedRecipe[] };

export function LinkedRecipeRows({ recipes }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  return recipes.map((recipe) => (
    <ListRow
      key={recipe.id}
      title={recipe.title}
      subtitle={t('minutes', { minutes: recipe.minutes })}
      leading={<ServerImage path={recipe.thumbnailUrl} style={styles.thumbnail} />}
      onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
    />
  ));
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 56, borderRadius: radii.field } });
