import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HiddenBadge } from './HiddenBadge';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_SHOWN_UNREAD_COUNT = 99;

export function formatUnreadCount(count: number): string {
  return count > MAX_SHOWN_UNREAD_COUNT ? `${MAX_SHOWN_UNREAD_COUNT}+` : String(count);
}

type Props = {
  picture: number;
  title: string;
  subtitle: string;
  time?: string;
  unreadCount?: number;
  isHidden?: boolean;
  onPress: () => void;
};

export function ChannelRow({
  picture,
  title,
  subtitle,
  time,
  unreadCount = 0,
  isHidden,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const hasUnread = unreadCount > 0;
  return (
    <Touchable onPress={onPress}>
      <Row style={styles.row}>
        <View style={styles.tile}>
          <Image source={picture} alt="" style={styles.picture} />
        </View>
        <Column isFlexible>
          <Row gap="sm">
            <Text variant="strong" numberOfLines={1} style={styles.text}>
              {title}
            </Text>
            {isHidden && <HiddenBadge />}
            {time !== undefined && (
              <Text variant="small" color={hasUnread ? 'link' : 'secondaryText'}>
                {time}
              </Text>
            )}
          </Row>
          <Row gap="sm">
            <Text
              variant="caption"
              color={hasUnread ? 'text' : 'secondaryText'}
              numberOfLines={1}
              style={styles.text}
            >
              {subtitle}
            </Text>
            {hasUnread && (
              <View
                role="img"
                aria-label={t('chat.unreadCount', { count: unreadCount })}
                style={styles.unreadBadge}
              >
                <Text variant="small" color="onPrimary" align="center">
                  {formatUnreadCount(unreadCount)}
                </Text>
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: spacing.sm },
  tile: { padding: spacing.sm, borderRadius: radii.button, backgroundColor: colors.softTint },
  picture: { width: 32, height: 32 },
  text: { flex: 1 },
  unreadBadge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
