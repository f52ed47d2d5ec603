import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useTranslation } from 'react-i18next';

import { useClientId } from './useClientId';
import { COMMUNITY_KEY, type Mutation, useCommunityMutation } from './useCommunityMutation';
import { sendChatRequest } from '../../api/chatSocket';
import {
  cancelEvent,
  createEvent,
  createRsvp,
  deleteRsvp,
  type EventCreate,
  type EventDetail,
  type EventRead,
  type EventUpdate,
  getEvent,
  listEvents,
  updateEvent,
} from '../../api/generated';
import { getChatSocket } from '../../services/chatConnection';
import { type PagedQuery, usePagedQuery } from '../shared/usePagedQuery';

const EVENTS_KEY = [...COMMUNITY_KEY, 'events'];

/** An open socket gets a new channel's messages only after `join`. A closed one gets them on connecting. */
function subscribeToEventChannel({ chatChannelId }: EventDetail): void {
  sendChatRequest(getChatSocket(), 'join', { channelId: chatChannelId }).catch(noop);
}

export function useEventsQuery(filters: { cityId?: number; isMine?: boolean }): PagedQuery<EventRead> {
  return usePagedQuery([...EVENTS_KEY, filters], (cursor) => listEvents({ query: { ...filters, cursor } }));
}

export function useEventQuery(eventId: string): UseQueryResult<EventDetail> {
  return useQuery({
    queryKey: [...EVENTS_KEY, eventId],
    queryFn: async () => (await getEvent({ path: { event_id: eventId } })).data,
  });
}

/** Updates the event with `eventId`, or creates one if it is undefined. */
export function useSaveEventMutation(eventId?: string): Mutation<EventUpdate, EventDetail> {
  const sendCreateRequest = useClientId((body: EventCreate) => createEvent({ body }));
  return useCommunityMutation(
    (body: EventUpdate) =>
      eventId ? updateEvent({ path: { event_id: eventId }, body }) : sendCreateRequest(body),
    { staleKey: COMMUNITY_KEY, onSuccess: subscribeToEventChannel },
  );
}

export function useCancelEventMutation(eventId: string): Mutation<void> {
  return useCommunityMutation(() => cancelEvent({ path: { event_id: eventId } }), {
    staleKey: EVENTS_KEY,
    hasErrorToast: true,
  });
}

export function useCreateRsvpMutation(eventId: string): Mutation<void> {
  const { t } = useTranslation('community');
  return useCommunityMutation(() => createRsvp({ path: { event_id: eventId } }), {
    staleKey: COMMUNITY_KEY,
    getSuccessToast: () => t('events.rsvpConfirmed'),
    onSuccess: subscribeToEventChannel,
  });
}

export function useDeleteRsvpMutation(eventId: string): Mutation<void> {
  return useCommunityMutation(() => deleteRsvp({ path: { event_id: eventId } }), {
    staleKey: COMMUNITY_KEY,
    hasErrorToast: true,
  });
}
