import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RejectionForm } from './RejectionForm';
import { isRejection } from '../../api/errors';
import type { RecipeRead } from '../../api/generated';
import { useApproveRecipe, useRejectRecipe } from '../../hooks/moderation/useRecipeModeration';
import { showToast } from '../../services/feedback';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

type Props = { recipe: RecipeRead; onReload: () => void };

export function ReviewActions({ recipe, onReload }: Props): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const approval = useApproveRecipe(recipe);
  const rejection = useRejectRecipe(recipe);
  const [isRejecting, setIsRejecting] = useState(false);
  const isOutdated = isRejection(approval.error) || isRejection(rejection.error);

  function closeReview(message: string): void {
    setIsRejecting(false);
    showToast(message);
    navigation.goBack();
  }

  function approveRecipe(): void {
    approval.mutate(undefined, { onSuccess: () => closeReview(t('review.approved')) });
  }

  return (
    <>
      {isOutdated ? (
        <Notice
          tone="warning"
          message={t('errors.recipe_changed')}
          action={{ label: t('review.reload'), onPress: onReload }}
        />
      ) : (
        <ErrorNotice error={approval.error} onRetry={approveRecipe} />
      )}
      <Row gap="sm">
        <Button
          variant="danger"
          icon="close"
          label={t('review.reject')}
          isDisabled={isOutdated}
          onPress={() => setIsRejecting(true)}
          style={styles.button}
        />
        {recipe.status === 'pending' && (
          <Button
            icon="checkmark"
            label={t('review.approve')}
            isDisabled={isOutdated}
            isLoading={approval.isPending}
            onPress={approveRecipe}
            style={styles.button}
          />
        )}
      </Row>
      {isRejecting && (
        <Sheet title={t('review.rejectTitle')} onClose={() => setIsRejecting(false)}>
          <RejectionForm
            sendReason={rejection.mutateAsync}
            onRejected={() => closeReview(t('review.rejected'))}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
