import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatUnreadCount } from '../../components/community/ChannelRow';
import { ChatSection } from '../../components/community/ChatSection';
import { EventsSection } from '../../components/community/EventsSection';
import { ForumSection } from '../../components/community/ForumSection';
import { TabHeader } from '../../components/shared/TabHeader';
import { IconButton } from '../../components/ui/IconButton';
import { Column } from '../../components/ui/Layout';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useUnreadCount } from '../../hooks/community/useChannels';

const SEGMENTS = ['forum', 'chat', 'events'] as const;

type Segment = (typeof SEGMENTS)[number];

export function CommunityScreen(): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const [segment, setSegment] = useState<Segment>('forum');
  const unreadCount = useUnreadCount(useIsFocused());

  function getSegmentLabel(value: Segment): string {
    const label = t(`segments.${value}`);
    return value === 'chat' && unreadCount > 0 ? `${label} · ${formatUnreadCount(unreadCount)}` : label;
  }

  return (
    <Column isFlexible>
      <TabHeader
        title={t('common:tabs.Community')}
        subtitle={t(`subtitles.${segment}`)}
        action={
          <IconButton
            icon="shield-checkmark-outline"
            color="onPrimary"
            size={40}
            label={t('rules.title')}
            onPress={() => navigation.navigate('CommunityRules')}
          />
        }
      >
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: getSegmentLabel(value) }))}
          value={segment}
          onChange={setSegment}
        />
      </TabHeader>
      {segment === 'forum' && <ForumSection />}
      {segment === 'chat' && <ChatSection />}
      {segment === 'events' && <EventsSection />}
    </Column>
  );
}
