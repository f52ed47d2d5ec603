import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EntryRow } from './EntryRow';
import { MealSuggestionTiles } from './MealSuggestionTiles';
import type { LogEntryRead } from '../../api/generated';
import { sumKcal } from '../../domain/logDays';
import type { EntrySlot } from '../../hooks/log/useLogActions';
import type { MealSuggestions } from '../../hooks/log/useMealSuggestions';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = EntrySlot & {
  entries: LogEntryRead[];
  unsyncedIds: ReadonlySet<string>;
  suggestions: MealSuggestions;
  onEditEntry: (entry: LogEntryRead) => void;
};

/** Any change to the log derives new arrays for all four meals, so the props are compared by value. */
export const MealCard = memo(function MealCard({
  date,
  meal,
  entries,
  unsyncedIds,
  suggestions,
  onEditEntry,
}: Props): ReactNode {
  const { t } = useTranslation(['common', 'foods']);
  const navigation = useNavigation();
  const { formatNutrient } = useFormatter();
  return (
    <Card isList role="region" aria-label={t(`meals.${meal}`)}>
      <Row style={styles.header}>
        <Row isFlexible isWrapping gap="sm" style={styles.title}>
          <Text variant="heading" role="heading">
            {t(`meals.${meal}`)}
          </Text>
          {entries.length > 0 && (
            <Text variant="caption" color="secondaryText">
              {formatNutrient('kcal', sumKcal(entries))}
            </Text>
          )}
        </Row>
        <IconButton
          icon="add"
          variant="tinted"
          size={32}
          label={t(`foods:addTo.${meal}`)}
          onPress={() => navigation.navigate('AddFood', { date, meal })}
        />
      </Row>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} isUnsynced={unsyncedIds.has(entry.id)} onPress={onEditEntry} />
      ))}
      <MealSuggestionTiles date={date} meal={meal} entries={entries} suggestions={suggestions} />
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  // The button's touch target is wider than its circle, which lines up with the kcal below it.
  header: { marginRight: -6 },
  title: { alignItems: 'baseline' },
});
