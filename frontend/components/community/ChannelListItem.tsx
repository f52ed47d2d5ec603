import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelRow } from './ChannelRow';
import type { ChannelRead } from '../../api/generated';
import { channelPictures } from '../../constants/channelPictures';
import { useUser } from '../../context/AccountContext';
import { useFormatter } from '../../hooks/shared/useFormatter';

/** A channel with its latest message, or with its description until the member has one to read. */
export function ChannelListItem({ channel }: { channel: ChannelRead }): ReactNode {
  const { t } = useTranslation('community');
  const { formatDate, getName } = useFormatter();
  const navigation = useNavigation();
  const user = useUser();
  const { lastMessage, topic, kind } = channel;

  function getSubtitle(): string {
    if (lastMessage) {
      const authorName = lastMessage.author.id === user.id ? t('chat.you') : lastMessage.author.displayName;
      return `${authorName}: ${lastMessage.text || t('post.photo')}`;
    }
    if (topic) return t(`chat.topics.${topic}`);
    return t(kind === 'event' ? 'chat.eventDescription' : 'chat.cityDescription');
  }

  return (
    <ChannelRow
      picture={channelPictures[topic ?? kind]}
      title={getName(channel) || t('events.erasedTitle')}
      subtitle={getSubtitle()}
      time={
        lastMessage
          ? formatDate(lastMessage.createdAt, isToday(lastMessage.createdAt) ? 'time' : 'short')
          : undefined
      }
      unreadCount={channel.unreadCount}
      isHidden={channel.hidden}
      onPress={() => navigation.navigate('Channel', { channelId: channel.id })}
    />
  );
}
