import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReplyPost } from './ReplyPost';
import { ThreadPost } from './ThreadPost';
import type { ThreadRead } from '../../api/generated';
import { useRepliesQuery } from '../../hooks/community/useForum';
import { EmptyState } from '../shared/EmptyState';
import { PagedList } from '../shared/PagedList';

export function ThreadConversation({ thread }: { thread: ThreadRead }): ReactNode {
  const { t } = useTranslation('community');
  const query = useRepliesQuery(thread.id);
  return (
    <PagedList
      query={query}
      header={<ThreadPost thread={thread} />}
      renderItem={(reply) => <ReplyPost reply={reply} />}
      emptyState={
        <EmptyState
          illustration="speechBalloon"
          title={t('thread.noRepliesTitle')}
          message={thread.hidden ? undefined : t('thread.noRepliesMessage')}
        />
      }
    />
  );
}
