import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeRead } from '../../api/generated';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSetPublished } from '../../hooks/recipes/useRecipeMutations';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Button } from '../ui/Button';

type Props = { recipe: RecipeRead; onChanged: () => void };

/** Publishes or unpublishes a library recipe. */
export function PublicationButton({ recipe, onChanged }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const requestConfirmation = useConfirmation();
  const publication = useSetPublished(recipe.id);
  const isPublished = recipe.status === 'approved';
  const confirmation = {
    title: t('publication.unpublishTitle'),
    message: t('publication.unpublishMessage'),
    confirmLabel: t('publication.unpublishConfirm'),
    isDestructive: true,
  };

  async function togglePublication(): Promise<void> {
    if (isPublished && !(await requestConfirmation(confirmation))) return;
    publication.mutate(!isPublished, { onSuccess: onChanged });
  }

  return (
    <>
      <ErrorNotice error={publication.error} onRetry={togglePublication} />
      <Button
        variant={isPublished ? 'danger' : 'primary'}
        icon={isPublished ? 'eye-off-outline' : 'eye-outline'}
        label={t(isPublished ? 'publication.unpublish' : 'publication.publish')}
        isLoading={publication.isPending}
        onPress={togglePublication}
      />
    </>
  );
}
