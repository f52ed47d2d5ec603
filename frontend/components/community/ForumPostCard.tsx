import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PostActionsSheet } from './PostActionsSheet';
import { PostHeader } from './PostHeader';
import type { ReplyRead, ThreadRead } from '../../api/generated';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

type Props = PropsWithChildren<{
  postType: 'thread' | 'reply';
  post: ThreadRead | ReplyRead;
  onEdit: () => void;
  onRemoved?: () => void;
}>;

/** The frame of a thread or reply on the thread's screen: its author, options and hidden mark. */
export function ForumPostCard({ post, children, ...actionProps }: Props): ReactNode {
  const { t } = useTranslation('community');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { author } = post;
  if (author === null) return <Notice icon="trash-outline" message={t('thread.deleted')} />;

  return (
    <Card>
      <PostHeader
        author={author}
        post={post}
        trailing={
          <IconButton
            icon="ellipsis-horizontal"
            variant="muted"
            label={t('post.actions', { name: author.displayName })}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {post.hidden && <Notice tone="warning" icon="eye-off-outline" message={t('post.hiddenNotice')} />}
      {children}
      {isSheetOpen && (
        <PostActionsSheet {...actionProps} post={{ ...post, author }} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}
