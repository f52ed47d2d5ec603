import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { radii } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { addCalendarDays, type CalendarDate, listWeekDates } from '../../domain/dates';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { playSelectionHaptic } from '../../services/feedback';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MIN_SWIPE_DISTANCE = 24;
const MAX_FONT_SCALE = 1.3;

type DayButtonProps = {
  date: CalendarDate;
  isSelected: boolean;
  isDisabled: boolean;
  hasEntries: boolean;
  onSelect: (date: CalendarDate) => void;
};

const DayButton = memo(function DayButton({
  date,
  isSelected,
  isDisabled,
  hasEntries,
  onSelect,
}: DayButtonProps): ReactNode {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const dateText = formatDate(date, 'long');
  const textProps = {
    color: isSelected ? 'primary' : 'onPrimary',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <Touchable
      role="radio"
      aria-label={hasEntries ? t('dayWithEntries', { date: dateText }) : dateText}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <Text variant="small" {...textProps}>
        {formatDate(date, 'weekdayInitial')}
      </Text>
      <Text variant="button" {...textProps}>
        {formatDate(date, 'day')}
      </Text>
      <View style={[styles.dot, hasEntries && (isSelected ? styles.selectedDot : styles.loggedDot)]} />
    </Touchable>
  );
});

type Props = {
  selectedDate: CalendarDate;
  /** A date that this lacks cannot be selected. */
  hasEntriesByDate: Record<CalendarDate, boolean>;
  onSelect: (date: CalendarDate) => void;
};

/** The days of one week, with a dot under each that has entries. A swipe changes the week. */
export function WeekStrip({ selectedDate, hasEntriesByDate, onSelect }: Props): ReactNode {
  const styles = useStyles();

  function selectDate(date: CalendarDate): void {
    playSelectionHaptic();
    onSelect(date);
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) => selectDate(addCalendarDays(selectedDate, translationX > 0 ? -7 : 7)));

  return (
    <GestureDetector gesture={swipeGesture}>
      <View role="radiogroup" collapsable={false} style={styles.strip}>
        {listWeekDates(selectedDate).map((date) => (
          <DayButton
            key={date}
            date={date}
            isSelected={date === selectedDate}
            isDisabled={!(date in hasEntriesByDate)}
            hasEntries={hasEntriesByDate[date]}
            onSelect={selectDate}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { width: 46, alignItems: 'center', paddingVertical: 5, borderRadius: radii.button },
  selectedDay: { backgroundColor: colors.onPrimary },
  dot: { width: 4, height: 4, borderRadius: radii.pill },
  loggedDot: { backgroundColor: colors.onPrimaryAccent },
  selectedDot: { backgroundColor: colors.accent },
}));
