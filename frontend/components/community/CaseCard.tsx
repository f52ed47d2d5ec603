import countBy from 'lodash/countBy';
import truncate from 'lodash/truncate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HiddenBadge } from './HiddenBadge';
import { PostHeader } from './PostHeader';
import { PostImage } from './PostImage';
import type { CaseRead } from '../../api/generated';
import { useReasonLabel } from '../../hooks/community/useReports';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { moderationCase: CaseRead; isSummary?: boolean };

/** A reported item and where it appears. A summary shortens the text and counts the reasons. */
export function CaseCard({
  moderationCase: { target, targetType, parentTitle, reports },
  isSummary,
}: Props): ReactNode {
  const { t } = useTranslation('community');
  const getReasonLabel = useReasonLabel();
  return (
    <Card>
      <PostHeader
        author={target.author}
        post={target}
        trailing={target.hidden ? <HiddenBadge /> : <Badge isSmall label={t('moderation.visible')} />}
      />
      <Column gap="xs">
        <Text variant="label" color="link">
          {[t(`moderation.targetTypes.${targetType}`), parentTitle].filter(Boolean).join(' · ')}
        </Text>
        {target.text !== '' && <Text numberOfLines={isSummary ? 3 : undefined}>{target.text}</Text>}
      </Column>
      {!isSummary && target.imageUrl !== null && <PostImage imageUrl={target.imageUrl} />}
      {isSummary && (
        <Row gap="xs" isWrapping>
          {target.imageUrl !== null && (
            <Badge isSmall tone="neutral" icon="image-outline" label={t('post.photo')} />
          )}
          {Object.entries(countBy(reports, 'reason')).map(([reason, count]) => (
            <Badge
              key={reason}
              isSmall
              tone="danger"
              icon="flag"
              label={`${truncate(getReasonLabel(reason))} · ${count}`}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
