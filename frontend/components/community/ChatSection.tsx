import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChannelListItem } from './ChannelListItem';
import { CityChannelRows } from './CityChannelRows';
import type { ChannelRead } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useChannelsQuery } from '../../hooks/community/useChannels';
import { useRefreshControl } from '../../hooks/shared/useRefreshControl';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryState } from '../shared/QueryState';
import { Card } from '../ui/Card';

function ChannelCards({ channels }: { channels: ChannelRead[] }): ReactNode {
  const { t } = useTranslation('community');
  const [joinedChannels, otherChannels] = partition(channels, 'isMember');
  return (
    <>
      <OfflineBanner />
      {joinedChannels.length > 0 && (
        <Card isList title={t('chat.joined')}>
          {joinedChannels.map((channel) => (
            <ChannelListItem key={channel.id} channel={channel} />
          ))}
        </Card>
      )}
      <Card isList title={t('chat.discover')}>
        {otherChannels.map((channel) => (
          <ChannelListItem key={channel.id} channel={channel} />
        ))}
        <CityChannelRows channels={channels} />
      </Card>
    </>
  );
}

export function ChatSection(): ReactNode {
  const query = useChannelsQuery();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <QueryState query={query}>{(channels) => <ChannelCards channels={channels} />}</QueryState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingHorizontal: spacing.page, paddingVertical: spacing.gap },
});
