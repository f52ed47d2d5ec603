import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/errors';
import { ChannelMenuButton } from '../../components/community/ChannelMenuButton';
import { ChannelMessages } from '../../components/community/ChannelMessages';
import { ConversationLayout } from '../../components/community/ConversationLayout';
import { MessageComposer } from '../../components/community/MessageComposer';
import { UnavailableState } from '../../components/community/UnavailableState';
import { Screen } from '../../components/shared/Screen';
import { Notice } from '../../components/ui/Notice';
import { useChannelQuery } from '../../hooks/community/useChannels';
import { useConversation } from '../../hooks/community/useConversation';
import { useErrorMessage } from '../../hooks/shared/useErrorMessage';
import { useFormatter } from '../../hooks/shared/useFormatter';

const ACCESS_ERROR_CODES = ['channel_hidden', 'not_channel_member'];

export function ChannelScreen({ route }: StaticScreenProps<{ channelId: string }>): ReactNode {
  const { t } = useTranslation('community');
  const { getName } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const { data: channel, error } = useChannelQuery(route.params.channelId);
  const conversation = useConversation(route.params.channelId);
  const title = (channel && getName(channel)) || t('segments.chat');
  const accessErrorCode = ACCESS_ERROR_CODES.find(
    (code) => code === getErrorCode(error) || code === conversation.errorCode,
  );

  if (accessErrorCode) {
    return (
      <Screen title={title}>
        <UnavailableState title={t('chat.unavailableTitle')} message={getErrorMessage(accessErrorCode)} />
      </Screen>
    );
  }
  return (
    <ConversationLayout
      title={title}
      headerAction={channel && <ChannelMenuButton channel={channel} />}
      composer={
        channel?.hidden ? (
          <Notice tone="warning" icon="eye-off-outline" message={t('errors.channel_hidden')} />
        ) : (
          <MessageComposer conversation={conversation} />
        )
      }
    >
      <ChannelMessages conversation={conversation} />
    </ConversationLayout>
  );
}
