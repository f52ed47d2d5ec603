import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DayHoursRead, VenueDetail } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useVenueFormatter } from '../../hooks/places/useVenueFormatter';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function DayRow({ day, isToday }: { day: DayHoursRead; isToday: boolean }): ReactNode {
  const { t } = useTranslation('places');
  const { formatDate } = useFormatter();
  const { formatPeriod } = useVenueFormatter();
  const emphasis = isToday ? ({ variant: 'strong' } as const) : ({ color: 'secondaryText' } as const);
  return (
    <Row accessible justify="space-between" style={styles.day}>
      <Text {...emphasis}>{formatDate(day.date, 'weekday')}</Text>
      <Text {...emphasis} align="right" style={styles.periods}>
        {day.periods.map(formatPeriod).join('\n') || t('hours.closed')}
      </Text>
    </Row>
  );
}

export function HoursCard({ venue: { hours, openStatus, weekHours } }: { venue: VenueDetail }): ReactNode {
  const { t } = useTranslation('places');
  const { formatOpenStatus } = useVenueFormatter();
  const icon = <IconTile icon="time-outline" tone={openStatus?.isOpen ? 'success' : 'neutral'} />;

  if (!openStatus) {
    return (
      <Card isList>
        <ListRow
          title={hours ? t('form.hours') : t('hours.unknown')}
          subtitle={hours || t('hours.unknownHint')}
          leading={icon}
        />
      </Card>
    );
  }
  return (
    <Card isList>
      <ListRow title={formatOpenStatus(openStatus)} subtitle={t('hours.localTime')} leading={icon} />
      <Column gap="sm" style={styles.week}>
        {weekHours.map((day) => (
          <DayRow key={day.date} day={day} isToday={day.date === openStatus.localDate} />
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { paddingVertical: spacing.sm },
  day: { alignItems: 'flex-start' },
  periods: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
