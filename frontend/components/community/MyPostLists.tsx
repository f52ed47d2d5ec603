import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReplyPost } from './ReplyPost';
import { ThreadCard } from './ThreadCard';
import { useMyRepliesQuery, useThreadsQuery } from '../../hooks/community/useForum';
import { EmptyState } from '../shared/EmptyState';
import { PagedList } from '../shared/PagedList';

function NoPostsState(): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="memo"
      title={t('myPosts.emptyTitle')}
      message={t('myPosts.emptyMessage')}
      action={{ label: t('forum.emptyAction'), onPress: () => navigation.navigate('NewThread', {}) }}
    />
  );
}

export function MyThreadList(): ReactNode {
  const query = useThreadsQuery({ isMine: true });
  return (
    <PagedList
      query={query}
      renderItem={(thread) => <ThreadCard thread={thread} />}
      emptyState={<NoPostsState />}
    />
  );
}

export function MyReplyList(): ReactNode {
  const query = useMyRepliesQuery();
  return (
    <PagedList
      query={query}
      renderItem={(reply) => <ReplyPost reply={reply} hasThreadLink />}
      emptyState={<NoPostsState />}
    />
  );
}
