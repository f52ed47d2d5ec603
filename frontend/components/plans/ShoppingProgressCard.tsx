import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import type { ShoppingList } from '../../hooks/plans/useShoppingList';
import { useShoppingTexts } from '../../hooks/plans/useShoppingTexts';
import { showToast } from '../../services/feedback';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';

type Props = { list: ShoppingList };

export function ShoppingProgressCard({ list }: Props): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'shopping' });
  const { formatList } = useShoppingTexts();
  const [checkedItems, remainingItems] = partition(list.items, list.isChecked);
  const isComplete = remainingItems.length === 0;

  function shareRemainingItems(): void {
    Share.share({ message: formatList(remainingItems) }).catch(() => showToast(t('notShared')));
  }

  return (
    <Card>
      <Row gap="xs">
        <Column isFlexible>
          <Text variant="heading" aria-live="polite">
            {isComplete ? t('complete') : t('remaining', { count: remainingItems.length })}
          </Text>
          <Text variant="caption" color="secondaryText">
            {t('forDays', { count: list.days.length })}
          </Text>
        </Column>
        {checkedItems.length > 0 && (
          <IconButton
            icon="refresh"
            variant="neutral"
            size={34}
            label={t('uncheck')}
            onPress={list.uncheckItems}
          />
        )}
        <Button
          isCompact
          variant="tinted"
          icon="share-outline"
          label={t('share')}
          isDisabled={isComplete}
          onPress={shareRemainingItems}
        />
      </Row>
      <ProgressBar progress={checkedItems.length / list.items.length} />
    </Card>
  );
}
