import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventDetail } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { getEventStatus } from '../../domain/events';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';

const MAX_AVATAR_COUNT = 7;

export function EventAttendeesCard({ event }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation('community');
  const status = getEventStatus(event, useUser().id);
  const { attendees, attendeeCount, capacity } = event;
  return (
    <Card title={t('events.attendees')}>
      <Column gap="sm">
        <Text variant="label" color="secondaryText">
          {t('events.attendance', { count: attendeeCount, capacity })}
        </Text>
        <ProgressBar progress={attendeeCount / capacity} />
      </Column>
      {attendees.length > 0 && (
        <Column gap="sm">
          <Row gap="xs">
            {attendees.slice(0, MAX_AVATAR_COUNT).map(({ id, displayName }) => (
              <Avatar key={id} name={displayName} size={36} />
            ))}
          </Row>
          <Text variant="caption">{attendees.map(({ displayName }) => displayName).join(', ')}</Text>
        </Column>
      )}
      {status === 'open' && (
        <Text variant="caption" color="secondaryText">
          {t('events.attendeesHint')}
        </Text>
      )}
    </Card>
  );
}
