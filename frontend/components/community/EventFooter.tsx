import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { useIsOnline } from '../../context/connectivity';
import { useCreateRsvpMutation } from '../../hooks/community/useEvents';
import { ErrorNotice } from '../shared/ErrorNotice';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** The event's chat for its participants, and the RSVP button for everyone else. */
export function EventFooter({ event }: { event: EventRead }): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const user = useUser();
  const isOnline = useIsOnline();
  const mutation = useCreateRsvpMutation(event.id);

  if (event.isAttending || event.organiser?.id === user.id) {
    return (
      <>
        <OfflineBanner />
        <Button
          icon="chatbubbles-outline"
          label={t('events.openChat')}
          onPress={() => navigation.navigate('Channel', { channelId: event.chatChannelId }, { pop: true })}
        />
      </>
    );
  }
  if (event.state !== 'upcoming') return <Notice message={t('errors.event_closed')} />;
  // The button stays enabled for a full event, since a place may have been released after it loaded.
  return (
    <>
      {isOnline ? <ErrorNotice error={mutation.error} onRetry={mutation.mutate} /> : <OfflineBanner />}
      <Button
        label={t('events.rsvp')}
        isDisabled={!isOnline}
        isLoading={mutation.isPending}
        onPress={mutation.mutate}
      />
    </>
  );
}
