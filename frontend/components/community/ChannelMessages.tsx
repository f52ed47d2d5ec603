import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MessageList } from './MessageList';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../context/connectivity';
import type { Conversation } from '../../hooks/community/useConversation';
import { EmptyState } from '../shared/EmptyState';
import { Column } from '../ui/Layout';
import { Skeleton } from '../ui/Skeleton';

const SKELETON_BUBBLE_WIDTHS = ['55%', '75%', '40%', '65%'] as const;

/** A channel's messages, or their loading or empty state. */
export function ChannelMessages({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const isOnline = useIsOnline();
  const { messages } = conversation;
  if (messages === null && !isOnline) {
    return (
      <Column isFlexible style={styles.empty}>
        <EmptyState
          illustration="satelliteAntenna"
          title={t('common:offline')}
          message={t('common:offlineMessage')}
        />
      </Column>
    );
  }
  if (messages === null) {
    return (
      <Column
        isFlexible
        gap="gap"
        accessible
        role="progressbar"
        aria-label={t('common:loading')}
        style={styles.skeleton}
      >
        {SKELETON_BUBBLE_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={52} radius={20} />
        ))}
      </Column>
    );
  }
  if (messages.length === 0) {
    return (
      <Column isFlexible style={styles.empty}>
        <EmptyState
          illustration="speechBalloon"
          title={t('chat.emptyTitle')}
          message={t('chat.emptyMessage')}
        />
      </Column>
    );
  }
  return <MessageList conversation={conversation} messages={messages} />;
}

const styles = StyleSheet.create({
  skeleton: { justifyContent: 'flex-end', padding: spacing.page },
  empty: { justifyContent: 'center' },
});
