import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useVenueSuggestionCountQuery } from '../../hooks/places/useVenueSuggestions';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function PlaceModerationRows(): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const { data: count } = useVenueSuggestionCountQuery();
  return (
    <>
      <ListRow
        title={t('queue.title')}
        subtitle={t('queue.hint')}
        leading={<IconTile icon="location-outline" />}
        trailing={count ? <Badge isSmall tone="warning" label={String(count)} /> : undefined}
        onPress={() => navigation.navigate('VenueSuggestions')}
      />
      <ListRow
        title={t('editor.addTitle')}
        subtitle={t('editor.addHint')}
        leading={<IconTile icon="add" />}
        onPress={() => navigation.navigate('VenueEditor', {})}
      />
      <ListRow
        title={t('closure.listTitle')}
        subtitle={t('closure.listHint')}
        leading={<IconTile icon="storefront-outline" />}
        onPress={() => navigation.navigate('ClosedVenues')}
      />
    </>
  );
}
