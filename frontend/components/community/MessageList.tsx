import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, type NativeScrollEvent, StyleSheet } from 'react-native';

import { MessageListItem } from './MessageListItem';
import { PostActionsSheet } from './PostActionsSheet';
import type { MessageRead } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import {
  type ChatMessage,
  groupMessages,
  isPendingMessage,
  type MessageRow,
} from '../../domain/chatMessages';
import type { Conversation } from '../../hooks/community/useConversation';
import { Column } from '../ui/Layout';
import { RecyclingList } from '../ui/RecyclingList';

/** Prepended history leaves the visible rows where they are, and new messages scroll only a reader at the end. */
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };
const MAX_END_DISTANCE = 100;

type Props = { conversation: Conversation; messages: ChatMessage[] };

export function MessageList({
  conversation: { history, queue, isLoadingOlder },
  messages,
}: Props): ReactNode {
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const isAtEndRef = useRef(true);
  const lastOffsetRef = useRef(0);
  const [selectedMessage, setSelectedMessage] = useState<MessageRead | null>(null);
  const lastPendingId = messages.filter(isPendingMessage).at(-1)?.id;

  useEffect(() => {
    if (lastPendingId) listRef.current?.scrollToEnd();
  }, [lastPendingId]);

  /** Only scrolling up leaves the end: a scroll event can report a smaller list before `onLayout` does. */
  function trackPosition({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (endDistance < MAX_END_DISTANCE) isAtEndRef.current = true;
    else if (contentOffset.y < lastOffsetRef.current) isAtEndRef.current = false;
    lastOffsetRef.current = contentOffset.y;
  }

  /** The keyboard or a notice shrinks the list, which would cover the newest message. */
  function keepEndVisible(): void {
    if (isAtEndRef.current) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return (
    <Column isFlexible onLayout={keepEndVisible}>
      <RecyclingList
        ref={listRef}
        role="log"
        data={groupMessages(messages)}
        keyExtractor={(row) => row.message.id}
        getItemType={(row) => (row.message.imageUrl === null ? 'text' : 'image')}
        renderItem={({ item }) => <MessageListItem row={item} queue={queue} onSelect={setSelectedMessage} />}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={(event) => trackPosition(event.nativeEvent)}
        onStartReached={() => history.loadOlderMessages()}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isLoadingOlder && <ActivityIndicator color={colors.accent} style={styles.spinner} />}
      {selectedMessage && (
        <PostActionsSheet
          postType="message"
          post={selectedMessage}
          onRemoved={() => history.reloadMessages()}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.gap },
  spinner: { position: 'absolute', top: spacing.gap, alignSelf: 'center' },
});
