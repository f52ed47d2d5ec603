import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountData } from '../../context/AccountContext';
import { useScreenLog } from '../../context/ScreenLogContext';
import { useErrorMessage } from '../../hooks/shared/useErrorMessage';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

/** The writes that the server refused. Each stays here until the member retries or discards it. */
export function RejectedWritesCard(): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const { queue } = useAccountData();
  const getErrorMessage = useErrorMessage();
  const writes = useScreenLog().writes.filter((write) => write.rejectionCode !== null);
  if (writes.length === 0) return null;

  return (
    <Card isList role="alert" title={t('sync.rejectedTitle', { count: writes.length })}>
      {writes.map((write) => (
        <Column key={write.sequence}>
          <ListRow
            title={write.label}
            subtitle={getErrorMessage(write.rejectionCode)}
            leading={<IconTile icon="alert-circle-outline" tone="danger" />}
          />
          <Row gap="sm" justify="flex-end">
            <Button
              isCompact
              variant="neutral"
              label={t('sync.discard')}
              onPress={() => void queue.removeWrite(write)}
            />
            <Button
              isCompact
              variant="tinted"
              label={t('common:retry')}
              onPress={() => void queue.setRejection(write, null)}
            />
          </Row>
        </Column>
      ))}
    </Card>
  );
}
