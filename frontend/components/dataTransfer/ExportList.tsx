import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportMutation } from '../../hooks/dataTransfer/useExport';
import { useQueuedWrites } from '../../hooks/shared/useWriteQueue';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

const EXPORT_ROWS = [
  { name: 'log', icon: 'restaurant-outline' },
  { name: 'weights', icon: 'scale-outline' },
  { name: 'account', icon: 'archive-outline' },
] as const;

export function ExportList(): ReactNode {
  const { t } = useTranslation('dataTransfer');
  const unsyncedCount = useQueuedWrites().length;
  const { mutate: exportFile, variables: exportName, isPending, error } = useExportMutation();
  return (
    <>
      {unsyncedCount > 0 && (
        <Notice tone="warning" message={t('export.unsynced', { count: unsyncedCount })} />
      )}
      {exportName && <ErrorNotice error={error} onRetry={() => exportFile(exportName)} />}
      <Card isList>
        {EXPORT_ROWS.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`export.${name}.title`)}
            subtitle={t(`export.${name}.subtitle`)}
            leading={<IconTile icon={icon} />}
            action={
              <Button
                isCompact
                variant="tinted"
                label={t('export.action')}
                accessibilityLabel={`${t('export.action')}: ${t(`export.${name}.title`)}`}
                isLoading={isPending && exportName === name}
                isDisabled={isPending}
                onPress={() => exportFile(name)}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}
