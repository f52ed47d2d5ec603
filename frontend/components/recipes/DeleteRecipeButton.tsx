import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../context/ConfirmationContext';
import { useDeleteRecipe } from '../../hooks/recipes/useRecipeMutations';
import { showToast } from '../../services/feedback';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Button } from '../ui/Button';

type Props = { recipeId: string; onDeleted: () => void };

export function DeleteRecipeButton({ recipeId, onDeleted }: Props): ReactNode {
  const { t } = useTranslation(['recipes', 'common']);
  const requestConfirmation = useConfirmation();
  const deletion = useDeleteRecipe(recipeId, () => {
    showToast(t('deletion.done'));
    onDeleted();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <>
      <ErrorNotice error={deletion.error} onRetry={deletion.mutate} />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('deletion.action')}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
