import countBy from 'lodash/countBy';
import truncate from 'lodash/truncate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseContent } from './CaseContent';
import { CaseVersions } from './CaseVersions';
import { HiddenBadge } from './HiddenBadge';
import { PostHeader } from './PostHeader';
import type { CaseRead } from '../../api/generated';
import { useReasonLabel } from '../../hooks/community/useReports';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { moderationCase: CaseRead; isSummary?: boolean };

/** The start of the latest reported version, and the number of reports for each reason. */
function CaseSummary({
  moderationCase: { target, reportedVersions, reports },
}: {
  moderationCase: CaseRead;
}): ReactNode {
  const { t } = useTranslation('community');
  const getReasonLabel = useReasonLabel();
  const content = reportedVersions.at(-1) ?? target;
  return (
    <>
      <CaseContent content={content} isSummary />
      <Row gap="xs" isWrapping>
        {reportedVersions.some(({ isCurrent }) => !isCurrent) && (
          <Badge isSmall tone="warning" icon="create-outline" label={t('moderation.edited')} />
        )}
        {content.imageUrl !== null && (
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
    </>
  );
}

/** A reported item and where it appears. */
export function CaseCard({ moderationCase, isSummary }: Props): ReactNode {
  const { t } = useTranslation('community');
  const { target, targetType, parentTitle } = moderationCase;
  // A thread's `parentTitle` is its own title, which its content shows.
  const location = targetType === 'thread' ? '' : parentTitle;
  return (
    <Card>
      <PostHeader
        author={target.author}
        post={target}
        trailing={target.hidden ? <HiddenBadge /> : <Badge isSmall label={t('moderation.visible')} />}
      />
      <Text variant="label" color="link">
        {[t(`moderation.targetTypes.${targetType}`), location].filter(Boolean).join(' · ')}
      </Text>
      {isSummary ? (
        <CaseSummary moderationCase={moderationCase} />
      ) : (
        <CaseVersions moderationCase={moderationCase} />
      )}
    </Card>
  );
}
