import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '../../components/shared/Screen';
import type { CalendarDate } from '../../domain/dates';
import { useFormatter } from '../../hooks/shared/useFormatter';

type Props = StaticScreenProps<{ date: CalendarDate }>;

export function NutrientReportScreen({ route }: Props): ReactNode {
  const { formatDate } = useFormatter();
  return <Screen title={formatDate(route.params.date, 'long')} />;
}
