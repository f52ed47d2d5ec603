import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwipeToDelete } from './SwipeToDelete';
import type { LogEntryRead } from '../../api/generated';
import { isWeighedEntry } from '../../domain/foods';
import { useAmountFormatter } from '../../hooks/log/useAmountFormatter';
import { useUndoableActions } from '../../hooks/log/useUndoableActions';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useSingleFlight } from '../../hooks/shared/useSingleFlight';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const QUICK_ADD_THUMBNAIL = 'lightning';

type Props = { entry: LogEntryRead; isUnsynced: boolean; onPress: (entry: LogEntryRead) => void };

/** An entry of a meal. A swipe to the left deletes it. */
export const EntryRow = memo(function EntryRow({ entry, isUnsynced, onPress }: Props): ReactNode {
  const { t } = useTranslation('today');
  const { getName, formatNumber } = useFormatter();
  const { formatAmountWithGrams } = useAmountFormatter();
  const { deleteEntryWithUndo } = useUndoableActions();
  const runWrite = useSingleFlight();

  return (
    <SwipeToDelete onDelete={() => runWrite(() => deleteEntryWithUndo(entry))}>
      <ListRow
        title={getName(entry)}
        subtitle={isWeighedEntry(entry) ? formatAmountWithGrams(entry) : undefined}
        leading={<FoodThumbnail thumbnail={entry.thumbnail ?? QUICK_ADD_THUMBNAIL} />}
        onPress={() => onPress(entry)}
        trailing={
          <Row gap="sm">
            {isUnsynced && (
              <View role="img" aria-label={t('entry.unsynced')}>
                <Icon name="cloud-upload-outline" size={16} />
              </View>
            )}
            <Text variant="strong">
              {'kcal' in entry.nutrients ? formatNumber(entry.nutrients.kcal, 0) : '–'}
            </Text>
          </Row>
        }
      />
    </SwipeToDelete>
  );
});
