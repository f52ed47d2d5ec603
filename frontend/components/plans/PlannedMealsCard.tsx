import type { ReactNode } from 'react';

import type { CalendarDate } from '../../domain/dates';

type Props = { date: CalendarDate };

export function PlannedMealsCard(_props: Props): ReactNode {
  return null;
}
