import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import type { VenueSummary, VenueWrite } from '../../api/generated';
import { VenueDraftFields } from '../../components/places/VenueDraftFields';
import { VenueModeratorFields } from '../../components/places/VenueModeratorFields';
import { ErrorNotice } from '../../components/shared/ErrorNotice';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { Button } from '../../components/ui/Button';
import { useVenueForm } from '../../hooks/places/useVenueForm';
import { useSaveVenueMutation } from '../../hooks/places/useVenues';
import { useDiscardGuard } from '../../hooks/shared/useDiscardGuard';

type Props = StaticScreenProps<{
  venueId?: string;
  suggestionId?: string;
  initialValues?: Partial<VenueWrite>;
}>;

function isHoursError(error: unknown): boolean {
  return getErrorCode(error) === 'invalid_hours';
}

export function VenueEditorScreen({ route }: Props): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const navigation = useNavigation();
  const { venueId, suggestionId, initialValues } = route.params;
  const mutation = useSaveVenueMutation(venueId, suggestionId);
  const { control, handleSubmit, setError } = useVenueForm(initialValues);
  const { allowExit } = useDiscardGuard(useFormState({ control }).isDirty);

  function showVenue(venue: VenueSummary): void {
    allowExit();
    navigation.dispatch(venueId ? StackActions.pop() : StackActions.replace('Venue', { venueId: venue.id }));
  }

  // Only the server can parse opening hours.
  function showHoursError(error: Error): void {
    if (isHoursError(error)) setError('hours', { message: t('errors.invalid_hours') }, { shouldFocus: true });
  }

  const saveVenue = handleSubmit(({ position, note, ...fields }) =>
    mutation.mutate({ ...fields, ...position }, { onSuccess: showVenue, onError: showHoursError }),
  );

  const footer = (
    <>
      {!isHoursError(mutation.error) && <ErrorNotice error={mutation.error} onRetry={saveVenue} />}
      <Button label={t('common:save')} isLoading={mutation.isPending} onPress={saveVenue} />
    </>
  );

  return (
    <Screen isPlain title={venueId ? t('editor.editTitle') : t('editor.addTitle')} footer={footer}>
      <OfflineBanner />
      <VenueDraftFields control={control} />
      <VenueModeratorFields control={control} />
    </Screen>
  );
}
