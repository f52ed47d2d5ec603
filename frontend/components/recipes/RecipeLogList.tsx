import type { ReactNode } from 'react';

import type { Meal } from '../../api/generated';
import type { CalendarDate } from '../../domain/dates';

type Props = {
  source: 'mine' | 'library';
  searchText: string;
  date: CalendarDate;
  meal: Meal;
  onSaved: () => void;
};

export function RecipeLogList(_props: Props): ReactNode {
  return null;
}
