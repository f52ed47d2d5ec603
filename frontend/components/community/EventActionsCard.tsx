import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useCancelEventMutation, useDeleteRsvpMutation } from '../../hooks/community/useEvents';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** What an attendee, the organiser or a moderator can change about an upcoming event. */
export function EventActionsCard({ event }: { event: EventRead }): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const user = useUser();
  const requestConfirmation = useConfirmation();
  const cancelMutation = useCancelEventMutation(event.id);
  const deleteRsvpMutation = useDeleteRsvpMutation(event.id);
  const isOrganiser = event.organiser?.id === user.id;
  const canCancel = isOrganiser || user.role === 'moderator';

  async function confirmAction(action: 'cancel' | 'cancelRsvp', sendRequest: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`events.${action}Title`),
      message: t(`events.${action}Message`),
      confirmLabel: t(`events.${action}Confirm`),
      cancelLabel: t('events.keep'),
      isDestructive: true,
    });
    if (isConfirmed) sendRequest();
  }

  if (event.state !== 'upcoming' || !(canCancel || event.isAttending)) return null;
  return (
    <Card isList>
      {isOrganiser && (
        <ListRow
          title={t('events.editTitle')}
          leading={<IconTile icon="create-outline" />}
          onPress={() => navigation.navigate('EventEditor', { event })}
        />
      )}
      {event.isAttending && (
        <ListRow
          title={t('events.cancelRsvp')}
          leading={<IconTile icon="exit-outline" tone="danger" />}
          isDestructive
          onPress={() => confirmAction('cancelRsvp', deleteRsvpMutation.mutate)}
        />
      )}
      {canCancel && (
        <ListRow
          title={t('events.cancel')}
          leading={<IconTile icon="close-circle-outline" tone="danger" />}
          isDestructive
          onPress={() => confirmAction('cancel', cancelMutation.mutate)}
        />
      )}
    </Card>
  );
}
