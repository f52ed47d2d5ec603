import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { number, object } from 'yup';

import type { VenueDetail } from '../../api/generated';
import { ReviewFields } from '../../components/places/ReviewFields';
import { ErrorNotice } from '../../components/shared/ErrorNotice';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useConfirmation } from '../../context/ConfirmationContext';
import { REVIEW_LENGTH } from '../../domain/venues';
import { useDeleteReviewMutation, useSaveReviewMutation } from '../../hooks/places/useReviews';
import { useDiscardGuard } from '../../hooks/shared/useDiscardGuard';
import { useFieldSchemas } from '../../hooks/shared/useFieldSchemas';
import { useValidatedForm } from '../../hooks/shared/useValidatedForm';
import { showToast } from '../../services/feedback';

export function VenueReviewEditorScreen({ route }: StaticScreenProps<{ venue: VenueDetail }>): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { createTextSchema } = useFieldSchemas();
  const { venue } = route.params;
  const review = venue.ownReview;
  const saveMutation = useSaveReviewMutation(venue.id);
  const deleteMutation = useDeleteReviewMutation(venue.id);
  const { control, handleSubmit } = useValidatedForm(
    object({
      stars: number().required().min(1, t('reviews.chooseStars')),
      text: createTextSchema(REVIEW_LENGTH),
    }),
    { stars: review?.stars ?? 0, text: review?.text ?? '' },
  );
  const { allowExit } = useDiscardGuard(useFormState({ control }).isDirty);

  function closeEditor(message: string): void {
    showToast(message);
    allowExit();
    navigation.goBack();
  }

  const saveReview = handleSubmit((values) =>
    saveMutation.mutate(values, { onSuccess: () => closeEditor(t('reviews.saved')) }),
  );

  async function deleteReview(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('reviews.deleteTitle'),
      message: t('reviews.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(undefined, { onSuccess: () => closeEditor(t('reviews.deleted')) });
  }

  const footer = (
    <SubmitButton
      label={t(review ? 'common:save' : 'reviews.post')}
      form={{ ...saveMutation, submitForm: saveReview }}
    />
  );

  return (
    <Screen isPlain title={review ? t('reviews.edit') : t('reviews.write')} footer={footer}>
      <OfflineBanner />
      {review?.isHidden && (
        <Notice tone="warning" icon="eye-off-outline" message={t('errors.review_hidden')} />
      )}
      <ReviewFields venue={venue} control={control} />
      <ErrorNotice error={deleteMutation.error} onRetry={deleteReview} />
      {review && !review.isHidden && (
        <Button
          variant="danger"
          label={t('reviews.delete')}
          isLoading={deleteMutation.isPending}
          onPress={deleteReview}
        />
      )}
    </Screen>
  );
}
