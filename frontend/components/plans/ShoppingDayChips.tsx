import range from 'lodash/range';
import type { ReactNode } from 'react';

import type { EnrolmentRead } from '../../api/generated';
import { getCurrentDay, getPlanDate } from '../../domain/plans';
import { useToday } from '../../hooks/shared/useClock';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Chip, ChipScroller } from '../ui/Chip';

type Props = { enrolment: EnrolmentRead; selectedDays: number[]; onToggle: (day: number) => void };

/** Offers the plan's remaining days, and past days while they are selected. */
export function ShoppingDayChips({ enrolment, selectedDays, onToggle }: Props): ReactNode {
  const { formatDate } = useFormatter();
  const firstDay = Math.min(getCurrentDay(enrolment, useToday()), ...selectedDays);
  return (
    <ChipScroller>
      {range(firstDay, enrolment.plan.days + 1).map((day) => {
        const date = getPlanDate(enrolment, day);
        const label = `${formatDate(date, 'weekdayShort')} ${formatDate(date, 'day')}`;
        return (
          <Chip
            key={day}
            label={label}
            isSelected={selectedDays.includes(day)}
            onPress={() => onToggle(day)}
          />
        );
      })}
    </ChipScroller>
  );
}
