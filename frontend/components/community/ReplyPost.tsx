import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ForumPostCard } from './ForumPostCard';
import type { ReplyRead } from '../../api/generated';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { reply: ReplyRead; hasThreadLink?: boolean };

export function ReplyPost({ reply, hasThreadLink }: Props): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <ForumPostCard postType="reply" post={reply} onEdit={() => navigation.navigate('EditReply', { reply })}>
      <Text selectable>{reply.body}</Text>
      {hasThreadLink && (
        <Row>
          <Button
            isCompact
            variant="tinted"
            label={t('moderation.openConversation')}
            onPress={() => navigation.navigate('Thread', { threadId: reply.threadId })}
          />
        </Row>
      )}
    </ForumPostCard>
  );
}
