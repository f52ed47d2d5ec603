import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberRead } from '../../api/generated';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Avatar } from '../ui/Avatar';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = {
  author: MemberRead;
  post: { createdAt: string; editedAt?: string | null };
  trailing?: ReactNode;
};

function isFromLastMinute(timestamp: string): boolean {
  return differenceInMinutes(new Date(), timestamp) < 1;
}

/** Who wrote a post, and when. */
export function PostHeader({ author, post, trailing }: Props): ReactNode {
  const { t } = useTranslation('community');
  const { formatTimeAgo } = useFormatter();
  const age = isFromLastMinute(post.createdAt) ? t('post.justNow') : formatTimeAgo(post.createdAt);
  return (
    <Row gap="sm">
      <Avatar name={author.displayName} size={36} />
      <Column isFlexible>
        <Text variant="label" numberOfLines={1}>
          {author.displayName}
          {author.role === 'moderator' && (
            <Text variant="label" color="link">{` · ${t('post.moderator')}`}</Text>
          )}
        </Text>
        <Text variant="caption" color="secondaryText">
          {post.editedAt ? `${age} · ${t('post.edited')}` : age}
        </Text>
      </Column>
      {trailing}
    </Row>
  );
}
