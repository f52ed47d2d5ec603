import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LearnSection } from '../../components/learn/LearnSection';
import { PlacesSection } from '../../components/places/PlacesSection';
import { TabHeader } from '../../components/shared/TabHeader';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useSearchArea } from '../../hooks/places/useSearchArea';

const SEGMENTS = ['places', 'learn'] as const;

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const navigation = useNavigation();
  const searchArea = useSearchArea();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('places');

  const suggestButton = (
    <IconButton
      icon="add"
      color="onPrimary"
      size={44}
      label={t('suggest.title')}
      onPress={() => navigation.navigate('SuggestVenue', { position: searchArea.area?.origin })}
    />
  );

  return (
    <Column isFlexible>
      <TabHeader
        title={t('common:tabs.Explore')}
        subtitle={t(`explore.subtitles.${segment}`)}
        action={segment === 'places' && suggestButton}
      >
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`explore.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </TabHeader>
      <PlacesSection {...searchArea} isVisible={segment === 'places'} />
      {segment === 'learn' && <LearnSection />}
    </Column>
  );
}
