import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LearnSection } from '../../components/learn/LearnSection';
import { TabHeader } from '../../components/shared/TabHeader';
import { Column } from '../../components/ui/Layout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';

const SEGMENTS = ['places', 'learn'] as const;

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('places');
  return (
    <Column isFlexible>
      <TabHeader title={t('common:tabs.Explore')} subtitle={t(`explore.subtitles.${segment}`)}>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`explore.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </TabHeader>
      {segment === 'learn' && <LearnSection />}
    </Column>
  );
}
