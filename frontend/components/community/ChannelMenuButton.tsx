import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from './ActionSheet';
import type { ChannelRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { useChannelVisibilityMutation, useLeaveChannelMutation } from '../../hooks/community/useChannels';
import { IconButton } from '../ui/IconButton';

export function ChannelMenuButton({ channel }: { channel: ChannelRead }): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const user = useUser();
  const leaveMutation = useLeaveChannelMutation();
  const visibilityMutation = useChannelVisibilityMutation(channel.id);
  const [isOpen, setIsOpen] = useState(false);
  const { eventId, hidden } = channel;

  const actions: SheetAction[] = [];
  if (eventId !== null) {
    actions.push({
      label: t('chat.viewEvent'),
      icon: 'calendar-outline',
      onPress: () => navigation.navigate('Event', { eventId }, { pop: true }),
    });
  }
  actions.push({
    label: t('rules.title'),
    icon: 'shield-checkmark-outline',
    onPress: () => navigation.navigate('CommunityRules'),
  });
  if (user.role === 'moderator') {
    actions.push({
      label: t(hidden ? 'chat.restore' : 'chat.hide'),
      icon: hidden ? 'eye-outline' : 'eye-off-outline',
      onPress: () => visibilityMutation.mutate({ hidden: !hidden }),
    });
  }
  actions.push({
    label: t('chat.leave'),
    icon: 'exit-outline',
    isDestructive: true,
    onPress: () => leaveMutation.mutate(channel.id, { onSuccess: () => navigation.goBack() }),
  });

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('chat.options')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={t('chat.options')}
          actions={actions.map((action) => ({
            ...action,
            onPress: () => {
              setIsOpen(false);
              action.onPress();
            },
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
