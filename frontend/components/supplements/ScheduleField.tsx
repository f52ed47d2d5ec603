import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WeekdayField } from './WeekdayField';
import {
  getDefaultWeekdays,
  isDailySchedule,
  SCHEDULE_TYPES,
  type ScheduleType,
} from '../../domain/supplementSchedule';
import { useToday } from '../../hooks/shared/useClock';
import type { SupplementFormControl } from '../../hooks/supplements/useSupplementForm';
import { Column } from '../ui/Layout';
import { SegmentedControl } from '../ui/SegmentedControl';

type Props = { control: SupplementFormControl; onTypeChange?: (scheduleType: ScheduleType) => void };

export function ScheduleField({ control, onTypeChange }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const today = useToday();
  const { field } = useController({ control, name: 'weekdays' });
  const [scheduleType, setScheduleType] = useState<ScheduleType>(
    isDailySchedule(field.value) ? 'daily' : 'weekly',
  );

  function selectType(selectedType: ScheduleType): void {
    if (selectedType === scheduleType) return;
    setScheduleType(selectedType);
    field.onChange(getDefaultWeekdays(selectedType, today));
    onTypeChange?.(selectedType);
  }

  return (
    <Column gap="gap">
      <SegmentedControl
        options={SCHEDULE_TYPES.map((value) => ({ value, label: t(`schedule.${value}`) }))}
        value={scheduleType}
        onChange={selectType}
      />
      {scheduleType === 'weekly' && <WeekdayField control={control} />}
    </Column>
  );
}
