import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LogEntryRead } from '../../api/generated';
import { sumKcal } from '../../domain/logDays';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

type Props = { isOffline: boolean; addedEntries: LogEntryRead[]; onDone: () => void };

/** These notices stand below the list, so that no row moves when one appears. */
export function AddFoodFooter({ isOffline, addedEntries, onDone }: Props): ReactNode {
  const { t } = useTranslation(['foods', 'common']);
  const { formatNutrient } = useFormatter();
  const kcal = formatNutrient('kcal', sumKcal(addedEntries));
  return (
    <>
      {isOffline && <Notice tone="warning" icon="cloud-offline-outline" message={t('search.offline')} />}
      {addedEntries.length > 0 && (
        <Row gap="sm">
          <Icon name="checkmark-circle" color="link" />
          <Column isFlexible>
            <Text variant="strong" aria-live="polite">
              {t('search.addedCount', { count: addedEntries.length, kcal })}
            </Text>
          </Column>
          <Button isCompact label={t('common:done')} onPress={onDone} />
        </Row>
      )}
    </>
  );
}
