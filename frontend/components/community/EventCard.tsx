import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EventStatusBadge } from './EventStatusBadge';
import type { EventRead } from '../../api/generated';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { getLocalStart } from '../../domain/events';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function EventCard({ event }: { event: EventRead }): ReactNode {
  const { t } = useTranslation('community');
  const { formatDate, getName } = useFormatter();
  const navigation = useNavigation();
  const styles = useStyles();
  const { date, time } = getLocalStart(event);
  const details = [
    { icon: 'time-outline', text: `${formatDate(date, 'weekday')}, ${time}` },
    { icon: 'location-outline', text: [getName(event.city), event.place].filter(Boolean).join(' · ') },
  ] as const;

  return (
    <Touchable onPress={() => navigation.navigate('Event', { eventId: event.id })}>
      <Card style={styles.card}>
        <View style={styles.dateTile}>
          <Text variant="small" color="onTint">
            {formatDate(date, 'month').toUpperCase()}
          </Text>
          <Text variant="title" color="onTint">
            {formatDate(date, 'day')}
          </Text>
        </View>
        <Column isFlexible gap="xs">
          <Text variant="heading" numberOfLines={2}>
            {event.title || t('events.erasedTitle')}
          </Text>
          {details.map(({ icon, text }) => (
            <Row key={icon} gap="xs">
              <Icon name={icon} size={15} />
              <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.detail}>
                {text}
              </Text>
            </Row>
          ))}
          <View style={styles.status}>
            <EventStatusBadge event={event} />
          </View>
        </Column>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  dateTile: {
    minWidth: 60,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.tint,
  },
  detail: { flex: 1 },
  status: { paddingTop: spacing.xs },
}));
