import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { radii } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { ISO_WEEKDAYS } from '../../domain/supplementSchedule';
import type { SupplementFormControl } from '../../hooks/supplements/useSupplementForm';
import { useSupplementFormatter } from '../../hooks/supplements/useSupplementFormatter';
import { FieldError } from '../ui/Field';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { control: SupplementFormControl };

export function WeekdayField({ control }: Props): ReactNode {
  const styles = useStyles();
  const { formatWeekday } = useSupplementFormatter();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  return (
    <Column gap="xs">
      <View style={styles.weekdays}>
        {ISO_WEEKDAYS.map((weekday) => {
          const isSelected = field.value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'weekday')}
              aria-checked={isSelected}
              onPress={() => field.onChange(xor(field.value, [weekday]).sort())}
              style={[styles.weekday, isSelected && styles.selected]}
            >
              <Text variant="strong" color={isSelected ? 'onPrimary' : 'onTrack'} align="center">
                {formatWeekday(weekday, 'weekdayInitial')}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  weekdays: { flexDirection: 'row', justifyContent: 'space-between' },
  weekday: { borderRadius: radii.pill, backgroundColor: colors.track },
  selected: { backgroundColor: colors.primary },
}));
