import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HiddenBadge } from './HiddenBadge';
import { PostHeader } from './PostHeader';
import { SuspendSheet } from './SuspendSheet';
import type { CaseDetail } from '../../api/generated';
import { useReasonLabel } from '../../hooks/community/useReports';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** The reasons given for a case, the posts before its item, and the ways to follow it up. */
export function CaseDetails({ moderationCase }: { moderationCase: CaseDetail }): ReactNode {
  const { t } = useTranslation('community');
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const getReasonLabel = useReasonLabel();
  const [isSuspending, setIsSuspending] = useState(false);
  const { reports, context, target, targetType, parentId } = moderationCase;

  function openConversation(): void {
    if (targetType === 'message') navigation.navigate('Channel', { channelId: parentId });
    else navigation.navigate('Thread', { threadId: parentId });
  }

  return (
    <>
      {reports.length > 0 && (
        <Card isList title={t('moderation.reportCount', { count: reports.length })}>
          {reports.map(({ id, reason, details, state, createdAt }) => (
            <ListRow
              key={id}
              title={getReasonLabel(reason)}
              subtitle={[formatDate(createdAt, 'short'), details].filter(Boolean).join(' · ')}
              leading={<IconTile icon="flag-outline" tone={state === 'open' ? 'danger' : 'neutral'} />}
            />
          ))}
        </Card>
      )}
      {context.length > 0 && (
        <Card title={t('moderation.context')}>
          {context.map((post) => (
            <Column key={post.id} gap="xs">
              <PostHeader author={post.author} post={post} trailing={post.hidden && <HiddenBadge />} />
              <Text color="secondaryText" numberOfLines={4}>
                {post.text || (post.imageUrl && t('post.photo'))}
              </Text>
            </Column>
          ))}
        </Card>
      )}
      <Card isList>
        {targetType !== 'review' && (
          <ListRow
            title={t('moderation.openConversation')}
            leading={<IconTile icon="chatbubbles-outline" />}
            onPress={openConversation}
          />
        )}
        <ListRow
          title={t('suspensions.suspend', { name: target.author.displayName })}
          leading={<IconTile icon="hourglass-outline" tone="warning" />}
          onPress={() => setIsSuspending(true)}
        />
      </Card>
      {isSuspending && <SuspendSheet member={target.author} onClose={() => setIsSuspending(false)} />}
    </>
  );
}
