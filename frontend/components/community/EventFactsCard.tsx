import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventRead } from '../../api/generated';
import { getLocalStart } from '../../domain/events';
import { useToday } from '../../hooks/shared/useClock';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function EventFactsCard({ event }: { event: EventRead }): ReactNode {
  const { t } = useTranslation('community');
  const { formatDate, getName } = useFormatter();
  const { date, time } = getLocalStart(event);
  const city = getName(event.city);
  const isThisYear = isSameYear(parseISO(date), parseISO(useToday()));
  return (
    <Card isList>
      <ListRow
        title={formatDate(date, isThisYear ? 'long' : 'medium')}
        subtitle={t('events.localTime', { time, city })}
        leading={<IconTile icon="calendar-outline" />}
      />
      <ListRow title={city} subtitle={event.place} leading={<IconTile icon="location-outline" />} />
      {event.organiser && (
        <ListRow
          title={event.organiser.displayName}
          subtitle={t('events.organiser')}
          leading={<Avatar name={event.organiser.displayName} size={36} />}
        />
      )}
    </Card>
  );
}
