import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useClientId } from './useClientId';
import { COMMUNITY_KEY, type Mutation, useCommunityMutation } from './useCommunityMutation';
import {
  createReply,
  createThread,
  deleteMessage,
  deleteReply,
  deleteThread,
  getThread,
  listMyReplies,
  listReplies,
  listThreads,
  type ReplyCreate,
  type ReplyRead,
  type ReplyUpdate,
  type ThreadCategory,
  type ThreadCreate,
  type ThreadRead,
  type ThreadUpdate,
  updateReply,
  updateThread,
} from '../../api/generated';
import { type PagedQuery, usePagedQuery } from '../shared/usePagedQuery';

const FORUM_KEY = [...COMMUNITY_KEY, 'forum'];
const DELETE_REQUESTS = {
  thread: (id: string) => deleteThread({ path: { thread_id: id } }),
  reply: (id: string) => deleteReply({ path: { reply_id: id } }),
  message: (id: string) => deleteMessage({ path: { message_id: id } }),
};

export const MAX_POST_LENGTH = 5000;
export const THREAD_CATEGORIES: ThreadCategory[] = [
  'questions',
  'beginners',
  'cooking',
  'nutrition',
  'eating_out',
  'general',
];

export type PostType = keyof typeof DELETE_REQUESTS;
type ThreadFilters = { category?: ThreadCategory; q?: string; isMine?: boolean };

export function useThreadsQuery(filters: ThreadFilters): PagedQuery<ThreadRead> {
  return usePagedQuery([...FORUM_KEY, 'threads', filters], (cursor) =>
    listThreads({ query: { ...filters, cursor } }),
  );
}

export function useThreadQuery(threadId: string): UseQueryResult<ThreadRead> {
  return useQuery({
    queryKey: [...FORUM_KEY, 'thread', threadId],
    queryFn: async () => (await getThread({ path: { thread_id: threadId } })).data,
  });
}

export function useRepliesQuery(threadId: string): PagedQuery<ReplyRead> {
  return usePagedQuery([...FORUM_KEY, 'replies', threadId], (cursor) =>
    listReplies({ path: { thread_id: threadId }, query: { cursor } }),
  );
}

export function useMyRepliesQuery(): PagedQuery<ReplyRead> {
  return usePagedQuery([...FORUM_KEY, 'myReplies'], (cursor) => listMyReplies({ query: { cursor } }));
}

/** Updates the thread with `threadId`, or creates one if it is undefined. */
export function useSaveThreadMutation(threadId?: string): Mutation<ThreadUpdate, ThreadRead> {
  const sendCreateRequest = useClientId((body: ThreadCreate) => createThread({ body }));
  return useCommunityMutation(
    (body: ThreadUpdate) =>
      threadId ? updateThread({ path: { thread_id: threadId }, body }) : sendCreateRequest(body),
    { staleKey: FORUM_KEY },
  );
}

export function useCreateReplyMutation(threadId: string): Mutation<ReplyCreate> {
  const { t } = useTranslation('community');
  const sendRequest = useClientId((body: ReplyCreate) =>
    createReply({ path: { thread_id: threadId }, body }),
  );
  return useCommunityMutation(sendRequest, {
    staleKey: FORUM_KEY,
    getSuccessToast: () => t('thread.replyPosted'),
  });
}

export function useUpdateReplyMutation(replyId: string): Mutation<ReplyUpdate> {
  return useCommunityMutation((body: ReplyUpdate) => updateReply({ path: { reply_id: replyId }, body }), {
    staleKey: FORUM_KEY,
  });
}

export function useDeletePostMutation(postType: PostType): Mutation<string> {
  const { t } = useTranslation('community');
  return useCommunityMutation(DELETE_REQUESTS[postType], {
    staleKey: COMMUNITY_KEY,
    getSuccessToast: () => t('post.deleted'),
    hasErrorToast: true,
  });
}
