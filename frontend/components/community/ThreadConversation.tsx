import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReplyPost } from './ReplyPost';
import { ThreadPost } from './ThreadPost';
import type { ThreadRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { useRepliesQuery } from '../../hooks/community/useForum';
import { EmptyState } from '../shared/EmptyState';
import { PagedList } from '../shared/PagedList';

export function ThreadConversation({ thread }: { thread: ThreadRead }): ReactNode {
  const { t } = useTranslation('community');
  const query = useRepliesQuery(thread.id);
  const isAuthor = thread.author?.id === useUser().id;
  const emptyMessage = t(isAuthor ? 'thread.ownNoRepliesMessage' : 'thread.noRepliesMessage');
  return (
    <PagedList
      query={query}
      header={<ThreadPost thread={thread} />}
      renderItem={(reply) => <ReplyPost reply={reply} />}
      emptyState={
        <EmptyState
          illustration="speechBalloon"
          title={t('thread.noRepliesTitle')}
          message={thread.hidden ? undefined : emptyMessage}
        />
      }
    />
  );
}
