import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventRead } from '../../api/generated';
import type { Tone } from '../../constants/theme';
import { useUser } from '../../context/AccountContext';
import { type EventStatus, getEventStatus } from '../../domain/events';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Layout';

const STATUS_TONES: Record<EventStatus, Tone> = {
  cancelled: 'danger',
  past: 'neutral',
  organising: 'b12',
  attending: 'success',
  full: 'warning',
  open: 'neutral',
};

export function EventStatusBadge({ event }: { event: EventRead }): ReactNode {
  const { t } = useTranslation('community');
  const status = getEventStatus(event, useUser().id);
  const label =
    status === 'open'
      ? t('events.placesLeft', { count: event.capacity - event.attendeeCount })
      : t(`events.statuses.${status}`);
  return (
    <Row>
      <Badge
        isSmall
        tone={STATUS_TONES[status]}
        icon={status === 'attending' ? 'checkmark' : undefined}
        label={label}
      />
    </Row>
  );
}
