import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VenueDraftFields } from '../../components/places/VenueDraftFields';
import { OfflineBanner } from '../../components/shared/OfflineBanner';
import { Screen } from '../../components/shared/Screen';
import { SubmitButton } from '../../components/shared/SubmitButton';
import { Text } from '../../components/ui/Text';
import { FormTextField } from '../../components/ui/TextField';
import type { Position } from '../../domain/positions';
import { useVenueForm } from '../../hooks/places/useVenueForm';
import { useSuggestVenueMutation } from '../../hooks/places/useVenueSuggestions';
import { useDiscardGuard } from '../../hooks/shared/useDiscardGuard';
import { showToast } from '../../services/feedback';

export function SuggestVenueScreen({ route }: StaticScreenProps<{ position?: Position }>): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const mutation = useSuggestVenueMutation();
  const { control, handleSubmit } = useVenueForm(route.params.position);
  const { allowExit } = useDiscardGuard(useFormState({ control }).isDirty);

  function closeScreen(): void {
    showToast(t('suggest.sent'));
    allowExit();
    navigation.goBack();
  }

  const sendSuggestion = handleSubmit(({ name, category, diet, addressText, website, position, note }) => {
    const draft = { name, category, diet, addressText, website, ...position };
    mutation.mutate({ draft, note }, { onSuccess: closeScreen });
  });

  const footer = (
    <SubmitButton label={t('suggest.send')} form={{ ...mutation, submitForm: sendSuggestion }} />
  );

  return (
    <Screen isPlain title={t('suggest.title')} footer={footer}>
      <OfflineBanner />
      <Text color="secondaryText">{t('suggest.message')}</Text>
      <VenueDraftFields control={control} />
      <FormTextField multiline control={control} name="note" label={t('form.note')} />
    </Screen>
  );
}
