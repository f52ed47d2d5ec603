import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteRecipeButton } from './DeleteRecipeButton';
import { PublicationButton } from './PublicationButton';
import { COVER_BUTTON_SIZE } from './RecipeCoverScreen';
import type { RecipeRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';

/** What the author or a moderator can do with a recipe. */
export function RecipeMenu({ recipe }: { recipe: RecipeRead }): ReactNode {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const user = useUser();
  const [isOpen, setIsOpen] = useState(false);
  const isAuthor = recipe.authorId === user.id;
  const isModerator = user.role === 'moderator';
  const isInLibrary = recipe.origin === 'library';
  if (!isAuthor && !isModerator) return null;

  function openScreen(name: 'RecipeEditor' | 'RecipeReview'): void {
    setIsOpen(false);
    navigation.navigate(name, { recipeId: recipe.id });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="raised"
        size={COVER_BUTTON_SIZE}
        label={t('menu.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={recipe.title} onClose={() => setIsOpen(false)}>
          {(isAuthor || isInLibrary) && (
            <Button
              variant="tinted"
              icon="create-outline"
              label={t('editor.editTitle')}
              onPress={() => openScreen('RecipeEditor')}
            />
          )}
          {isModerator && !isInLibrary && recipe.status !== 'draft' && (
            <Button
              variant="tinted"
              icon="shield-checkmark-outline"
              label={t('menu.review')}
              onPress={() => openScreen('RecipeReview')}
            />
          )}
          {isInLibrary && <PublicationButton recipe={recipe} onChanged={() => setIsOpen(false)} />}
          {isAuthor && <DeleteRecipeButton recipeId={recipe.id} onDeleted={navigation.goBack} />}
        </Sheet>
      )}
    </>
  );
}
