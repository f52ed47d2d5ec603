import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CaseContent } from './CaseContent';
import type { CaseRead } from '../../api/generated';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

function ReportedBadge({ reportedAt }: { reportedAt: string }): ReactNode {
  const { t } = useTranslation('community');
  const { formatDate } = useFormatter();
  const label = t('moderation.reportedOn', { date: formatDate(reportedAt, 'short') });
  return <Badge isSmall tone="danger" icon="flag" label={label} />;
}

/** A reported item in full, after each reported version that its author has since changed. */
export function CaseVersions({
  moderationCase: { target, reportedVersions },
}: {
  moderationCase: CaseRead;
}): ReactNode {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const earlierVersions = reportedVersions.filter(({ isCurrent }) => !isCurrent);
  const currentVersion = reportedVersions.find(({ isCurrent }) => isCurrent);

  if (earlierVersions.length === 0) return <CaseContent content={target} />;
  return (
    <>
      <Notice tone="warning" icon="create-outline" message={t('moderation.editedNotice')} />
      {earlierVersions.map((version) => (
        <Column key={version.id} gap="sm" style={styles.version}>
          <Row>
            <ReportedBadge reportedAt={version.reportedAt} />
          </Row>
          <CaseContent content={version} />
        </Column>
      ))}
      <Column gap="sm" style={styles.version}>
        <Row gap="xs" isWrapping>
          <Badge isSmall tone="neutral" label={t('moderation.currentVersion')} />
          {currentVersion && <ReportedBadge reportedAt={currentVersion.reportedAt} />}
        </Row>
        <CaseContent content={target} />
      </Column>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  version: { padding: spacing.gap, borderWidth: 1, borderColor: colors.border, borderRadius: radii.field },
}));
