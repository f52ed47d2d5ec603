import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosureReportSheet } from './ClosureReportSheet';
import type { VenueDetail } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { useVenueClosure } from '../../hooks/places/useVenueClosure';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

type Props = { venue: VenueDetail };

function ModeratorActions({ venue }: Props): ReactNode {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const { closeVenue, reopenVenue } = useVenueClosure(venue);
  return (
    <Card isList>
      <ListRow
        title={t('editor.editTitle')}
        leading={<IconTile icon="create-outline" />}
        onPress={() => navigation.navigate('VenueEditor', { venueId: venue.id, initialValues: venue })}
      />
      <ListRow
        title={venue.isClosed ? t('closure.reopen') : t('closure.close')}
        leading={<IconTile icon="storefront-outline" tone={venue.isClosed ? 'success' : 'danger'} />}
        onPress={venue.isClosed ? reopenVenue : closeVenue}
      />
    </Card>
  );
}

export function VenueActions({ venue }: Props): ReactNode {
  const { t } = useTranslation('places');
  const { role } = useUser();
  const [isReporting, setIsReporting] = useState(false);

  if (role === 'moderator') return <ModeratorActions venue={venue} />;
  if (venue.isClosed) return null;
  return (
    <Card isList>
      <ListRow
        title={t('closure.report')}
        leading={<IconTile icon="storefront-outline" tone="neutral" />}
        onPress={() => setIsReporting(true)}
      />
      {isReporting && <ClosureReportSheet venueId={venue.id} onClose={() => setIsReporting(false)} />}
    </Card>
  );
}
