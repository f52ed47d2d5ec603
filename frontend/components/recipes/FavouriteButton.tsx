import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeSummary } from '../../api/generated';
import { useFavourite } from '../../hooks/recipes/useFavouriteRecipes';
import { IconButton } from '../ui/IconButton';

type Props = { recipe: RecipeSummary; size: number };

export function FavouriteButton({ recipe, size }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const { isFavourite, toggleFavourite } = useFavourite(recipe);
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'high' : 'text'}
      variant="raised"
      size={size}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add', { title: recipe.title })}
      onPress={toggleFavourite}
    />
  );
}
