import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HiddenBadge } from './HiddenBadge';
import { PostImage } from './PostImage';
import { shadows, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { isPendingMessage, type MessageRow } from '../../domain/chatMessages';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Avatar } from '../ui/Avatar';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const AVATAR_SIZE = 30;
const JOINED_CORNER_RADIUS = 6;

type Props = { row: MessageRow; isOwn: boolean; onPress: () => void };

export function MessageBubble({
  row: { message, startsGroup, endsGroup },
  isOwn,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation('community');
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const { displayName, role } = message.author;
  const isSending = isPendingMessage(message) && message.errorCode === null;
  const time = isSending ? t('chat.sending') : formatDate(message.createdAt, 'time');

  return (
    <Row gap="sm" justify={isOwn ? 'flex-end' : undefined} style={styles.row}>
      {!isOwn && (
        <View style={styles.avatar}>{endsGroup && <Avatar name={displayName} size={AVATAR_SIZE} />}</View>
      )}
      <View
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.other,
          !startsGroup && (isOwn ? styles.ownJoined : styles.otherJoined),
          message.imageUrl !== null && styles.withImage,
        ]}
      >
        {message.imageUrl !== null && (
          <View style={styles.image}>
            <PostImage imageUrl={message.imageUrl} onLongPress={onPress} />
          </View>
        )}
        <Touchable
          aria-label={[displayName, message.text || t('post.photo'), time, message.hidden && t('post.hidden')]
            .filter(Boolean)
            .join(', ')}
          accessibilityHint={t('chat.messageHint')}
          onPress={onPress}
          onLongPress={onPress}
          style={styles.content}
        >
          {startsGroup && !isOwn && (
            <Text variant="label" color="link" numberOfLines={1}>
              {role === 'moderator' ? `${displayName} · ${t('post.moderator')}` : displayName}
            </Text>
          )}
          <View style={styles.textLine}>
            {message.text !== '' && (
              <Text color={isOwn ? 'onPrimary' : 'text'} style={styles.text}>
                {message.text}
              </Text>
            )}
            <Row gap="xs" style={styles.details}>
              {message.hidden && <HiddenBadge />}
              <Text variant="small" color={isOwn ? 'onPrimaryMuted' : 'secondaryText'}>
                {time}
              </Text>
            </Row>
          </View>
        </Touchable>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { alignItems: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  bubble: { maxWidth: '80%', borderRadius: 20 },
  withImage: { width: '70%' },
  own: { borderBottomRightRadius: JOINED_CORNER_RADIUS, backgroundColor: colors.primary },
  ownJoined: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  other: {
    borderBottomLeftRadius: JOINED_CORNER_RADIUS,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  otherJoined: { borderTopLeftRadius: JOINED_CORNER_RADIUS },
  image: { padding: spacing.xs, paddingBottom: 0 },
  content: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  textLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
  text: { maxWidth: '100%' },
  details: { marginLeft: 'auto' },
}));
