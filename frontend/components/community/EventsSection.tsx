import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventCard } from './EventCard';
import type { CityRead } from '../../api/generated';
import { useMemberCityQuery } from '../../hooks/cities/useCities';
import { useEventsQuery } from '../../hooks/community/useEvents';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { CityPickerSheet } from '../shared/CityPickerSheet';
import { EmptyState } from '../shared/EmptyState';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PagedList } from '../shared/PagedList';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';

export function EventsSection(): ReactNode {
  const { t } = useTranslation('community');
  const { getName } = useFormatter();
  const navigation = useNavigation();
  const { data: memberCity = null } = useMemberCityQuery();
  // Undefined follows the member's city, and null means all cities.
  const [selectedCity, setSelectedCity] = useState<CityRead | null>();
  const [isMine, setIsMine] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const city = selectedCity === undefined ? memberCity : selectedCity;
  const query = useEventsQuery(isMine ? { isMine } : { cityId: city?.id });

  function selectCity(newCity: CityRead | null): void {
    setSelectedCity(newCity);
    setIsMine(false);
    setIsPickerOpen(false);
  }

  function openEditor(): void {
    navigation.navigate('EventEditor', { city });
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={(event) => <EventCard event={event} />}
        header={
          <Column gap="sm">
            <Row gap="sm">
              <Row isFlexible isWrapping gap="sm">
                <Chip
                  role="button"
                  label={city ? getName(city) : t('events.everywhere')}
                  trailingIcon="chevron-down"
                  isSelected={!isMine}
                  onPress={() => (isMine ? setIsMine(false) : setIsPickerOpen(true))}
                />
                <Chip label={t('events.mine')} isSelected={isMine} onPress={() => setIsMine(!isMine)} />
              </Row>
              <IconButton
                icon="add"
                variant="primary"
                size={46}
                label={t('events.create')}
                onPress={openEditor}
              />
            </Row>
            {query.data && <OfflineBanner />}
          </Column>
        }
        emptyState={
          <EmptyState
            illustration="calendar"
            title={t('events.emptyTitle')}
            message={t(isMine ? 'events.emptyMineMessage' : 'events.emptyMessage')}
            action={{ label: t('events.emptyAction'), onPress: openEditor }}
          />
        }
      />
      {isPickerOpen && (
        <CityPickerSheet onSelect={selectCity} onClose={() => setIsPickerOpen(false)}>
          <ListRow
            title={t('events.everywhere')}
            leading={<IconTile icon="earth-outline" />}
            onPress={() => selectCity(null)}
          />
        </CityPickerSheet>
      )}
    </>
  );
}
