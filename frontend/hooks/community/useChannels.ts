import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect, useSyncExternalStore } from 'react';

import { ALL_QUERIES_KEY, COMMUNITY_KEY, type Mutation, useCommunityMutation } from './useCommunityMutation';
import {
  type ChannelRead,
  getChannel,
  joinCityChannel,
  leaveChannel,
  listChannels,
  setChannelVisibility,
} from '../../api/generated';
import { getChatSocket, subscribeToChatConnection } from '../../services/chatConnection';

const CHANNELS_KEY = [...COMMUNITY_KEY, 'channels'];
const CHANNEL_LIST_KEY = [...CHANNELS_KEY, 'list'];
const LIST_CHANGE_EVENTS = ['connect', 'message', 'message_removed', 'access_ended'] as const;
const LIST_REFRESH_INTERVAL_MS = 3_000;

/** The socket stays open while a component that uses this hook is mounted. */
export function useIsChatConnected(): boolean {
  return useSyncExternalStore(subscribeToChatConnection, () => getChatSocket().connected);
}

export function useChannelsQuery(): UseQueryResult<ChannelRead[]> {
  return useQuery({ queryKey: CHANNEL_LIST_KEY, queryFn: async () => (await listChannels()).data });
}

/** Returns the number of unread messages, and keeps the channel list current while `isLive`. */
export function useUnreadCount(isLive: boolean): number {
  const queryClient = useQueryClient();
  const { data: channels = [] } = useChannelsQuery();
  useIsChatConnected();

  useEffect(() => {
    if (!isLive) return;
    const socket = getChatSocket();
    const refreshList = throttle(
      () => void queryClient.invalidateQueries({ queryKey: CHANNEL_LIST_KEY }),
      LIST_REFRESH_INTERVAL_MS,
    );
    refreshList();
    LIST_CHANGE_EVENTS.forEach((name) => socket.on(name, refreshList));
    return () => {
      LIST_CHANGE_EVENTS.forEach((name) => socket.off(name, refreshList));
      refreshList.cancel();
    };
  }, [isLive, queryClient]);

  return channels.reduce((total, channel) => total + channel.unreadCount, 0);
}

export function useChannelQuery(channelId: string): UseQueryResult<ChannelRead> {
  const query = useQuery({
    queryKey: [...CHANNELS_KEY, channelId],
    queryFn: async () => (await getChannel({ path: { channel_id: channelId } })).data,
  });
  const { refetch } = query;

  useEffect(() => {
    const refreshChannel = (): void => void refetch();
    const socket = getChatSocket().on('channel_changed', refreshChannel).on('access_ended', refreshChannel);
    return () => void socket.off('channel_changed', refreshChannel).off('access_ended', refreshChannel);
  }, [refetch]);

  return query;
}

export function useJoinCityChannelMutation(): Mutation<number, ChannelRead> {
  return useCommunityMutation((cityId: number) => joinCityChannel({ path: { city_id: cityId } }), {
    staleKey: CHANNELS_KEY,
    hasErrorToast: true,
  });
}

export function useLeaveChannelMutation(): Mutation<string> {
  return useCommunityMutation((channelId: string) => leaveChannel({ path: { channel_id: channelId } }), {
    staleKey: CHANNELS_KEY,
    hasErrorToast: true,
  });
}

export function useChannelVisibilityMutation(channelId: string): Mutation<{ hidden: boolean }> {
  return useCommunityMutation(
    (body: { hidden: boolean }) => setChannelVisibility({ path: { channel_id: channelId }, body }),
    { staleKey: ALL_QUERIES_KEY, hasErrorToast: true },
  );
}
