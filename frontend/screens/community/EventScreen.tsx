import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EventActionsCard } from '../../components/community/EventActionsCard';
import { EventAttendeesCard } from '../../components/community/EventAttendeesCard';
import { EventFactsCard } from '../../components/community/EventFactsCard';
import { EventFooter } from '../../components/community/EventFooter';
import { EventStatusBadge } from '../../components/community/EventStatusBadge';
import { HeroScreen } from '../../components/shared/HeroScreen';
import { QueryState } from '../../components/shared/QueryState';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useEventQuery } from '../../hooks/community/useEvents';

export function EventScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactNode {
  const { t } = useTranslation('community');
  const query = useEventQuery(route.params.eventId);
  return (
    <HeroScreen
      title={t('events.title')}
      hero={
        query.data && (
          <Column gap="sm">
            <Text variant="title" color="onPrimary" role="heading">
              {query.data.title || t('events.erasedTitle')}
            </Text>
            <EventStatusBadge event={query.data} />
          </Column>
        )
      }
      footer={query.data && <EventFooter event={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(event) => (
          <>
            <EventFactsCard event={event} />
            {event.description !== '' && (
              <Card title={t('events.about')}>
                <Text selectable>{event.description}</Text>
              </Card>
            )}
            <EventAttendeesCard event={event} />
            <EventActionsCard event={event} />
          </>
        )}
      </QueryState>
    </HeroScreen>
  );
}
