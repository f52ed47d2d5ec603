import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportSummary } from '../../api/generated';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

type Props = { summary: ImportSummary };

export function SkippedRows({ summary: { skippedCount, skippedRows } }: Props): ReactNode {
  const { t } = useTranslation('dataTransfer');
  if (skippedCount === 0) return null;
  const unlistedCount = skippedCount - skippedRows.length;
  return (
    <Card isList title={t('skipped.title', { count: skippedCount })}>
      {skippedRows.map(({ lineNumber, reason, value }) => (
        <ListRow
          key={lineNumber}
          title={t(`skipReasons.${reason}`)}
          subtitle={
            value ? t('skipped.lineWithValue', { lineNumber, value }) : t('skipped.line', { lineNumber })
          }
          leading={<IconTile icon="alert-outline" tone="warning" />}
        />
      ))}
      {unlistedCount > 0 && <ListRow title={t('skipped.more', { count: unlistedCount })} />}
    </Card>
  );
}
