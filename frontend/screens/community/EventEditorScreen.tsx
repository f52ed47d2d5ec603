import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CityRead, EventRead } from '../../api/generated';
import { EventFields } from '../../components/community/EventFields';
import { PostingFooter } from '../../components/community/PostingFooter';
import { Screen } from '../../components/shared/Screen';
import { useEventForm } from '../../hooks/community/useEventForm';
import { useSaveEventMutation } from '../../hooks/community/useEvents';
import { useDiscardGuard } from '../../hooks/shared/useDiscardGuard';

/** Edits `event`, or creates an event whose form starts with `city`. */
export function EventEditorScreen({
  route,
}: StaticScreenProps<{ event?: EventRead; city?: CityRead | null }>): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const { event, city: defaultCity = null } = route.params;
  const form = useEventForm(event, defaultCity);
  const { allowExit } = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const mutation = useSaveEventMutation(event?.id);

  function showEvent({ id }: EventRead): void {
    allowExit();
    navigation.dispatch(StackActions.popTo('Event', { eventId: id }));
  }

  const submitForm = form.handleSubmit(({ city, date, time, ...values }) =>
    mutation.mutate({ ...values, cityId: city.id, startsAt: `${date}T${time}` }, { onSuccess: showEvent }),
  );

  return (
    <Screen
      title={t(event ? 'events.editTitle' : 'events.create')}
      isPlain
      footer={
        <PostingFooter
          label={t(event ? 'common:save' : 'events.form.submit')}
          mutation={mutation}
          onSubmit={submitForm}
        />
      }
    >
      <EventFields form={form} />
    </Screen>
  );
}
