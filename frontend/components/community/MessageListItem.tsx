import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MessageBubble } from './MessageBubble';
import type { MessageRead } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { useUser } from '../../context/AccountContext';
import { isPendingMessage, type MessageRow } from '../../domain/chatMessages';
import { toCalendarDate } from '../../domain/dates';
import { useErrorMessage } from '../../hooks/shared/useErrorMessage';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useRelativeDayName } from '../../hooks/shared/useRelativeDayName';
import type { MessageQueue } from '../../services/messageQueue';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

function DayLabel({ timestamp }: { timestamp: string }): ReactNode {
  const { formatDate } = useFormatter();
  const label = useRelativeDayName(toCalendarDate(parseISO(timestamp))) ?? formatDate(timestamp, 'medium');
  return (
    <Row justify="center" style={styles.dayLabel}>
      <Badge isSmall tone="neutral" label={label} />
    </Row>
  );
}

type FailureProps = { messageId: string; errorCode: string; queue: MessageQueue };

function SendFailure({ messageId, errorCode, queue }: FailureProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <Column style={styles.failure}>
      <Text role="alert" variant="caption" color="dangerText" align="right">
        {getErrorMessage(errorCode)}
      </Text>
      <Row gap="sm" justify="flex-end">
        <Button
          isCompact
          variant="muted"
          label={t('delete')}
          onPress={() => queue.removeMessage(messageId)}
        />
        <Button
          isCompact
          variant="tinted"
          icon="refresh"
          label={t('retry')}
          onPress={() => queue.retryMessage(messageId)}
        />
      </Row>
    </Column>
  );
}

type Props = { row: MessageRow; queue: MessageQueue; onSelect: (message: MessageRead) => void };

export function MessageListItem({ row, queue, onSelect }: Props): ReactNode {
  const user = useUser();
  const { message } = row;
  return (
    <View style={[styles.item, row.startsGroup && styles.groupStart]}>
      {row.startsDay && <DayLabel timestamp={message.createdAt} />}
      <MessageBubble
        row={row}
        isOwn={message.author.id === user.id}
        onPress={() => !isPendingMessage(message) && onSelect(message)}
      />
      {isPendingMessage(message) && message.errorCode !== null && (
        <SendFailure messageId={message.id} errorCode={message.errorCode} queue={queue} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gap, paddingTop: 3 },
  groupStart: { paddingTop: spacing.gap },
  dayLabel: { paddingBottom: spacing.gap },
  failure: { alignSelf: 'flex-end', maxWidth: '80%', paddingTop: spacing.xs },
});
