import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../shared/EmptyState';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function ImportIntroduction(): ReactNode {
  const { t } = useTranslation('dataTransfer');
  return (
    <>
      <EmptyState illustration="inboxTray" title={t('import.heading')} message={t('import.message')} />
      <Card isList>
        <ListRow
          title={t('import.cronometer')}
          subtitle={t('import.cronometerFiles')}
          leading={<IconTile icon="swap-horizontal" />}
        />
        <ListRow
          title={t('import.sorrel')}
          subtitle={t('import.sorrelFiles')}
          leading={<IconTile icon="leaf-outline" />}
        />
      </Card>
    </>
  );
}
