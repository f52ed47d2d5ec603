import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelRow } from './ChannelRow';
import type { ChannelRead, CityRead } from '../../api/generated';
import { channelPictures } from '../../constants/channelPictures';
import { illustrations } from '../../constants/illustrations';
import { useMemberCityQuery } from '../../hooks/cities/useCities';
import { useJoinCityChannelMutation } from '../../hooks/community/useChannels';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { CityPickerSheet } from '../shared/CityPickerSheet';

/** Offers the chat of the member's own city, unless it is among `channels`, and of any other city. */
export function CityChannelRows({ channels }: { channels: ChannelRead[] }): ReactNode {
  const { t } = useTranslation('community');
  const { getName } = useFormatter();
  const navigation = useNavigation();
  const { data: memberCity } = useMemberCityQuery();
  const mutation = useJoinCityChannelMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openCityChannel(city: CityRead): void {
    setIsPickerOpen(false);
    mutation.mutate(city.id, { onSuccess: ({ id }) => navigation.navigate('Channel', { channelId: id }) });
  }

  return (
    <>
      {memberCity && !channels.some(({ cityId }) => cityId === memberCity.id) && (
        <ChannelRow
          picture={channelPictures.city}
          title={getName(memberCity)}
          subtitle={t('chat.cityDescription')}
          onPress={() => openCityChannel(memberCity)}
        />
      )}
      <ChannelRow
        picture={illustrations.magnifyingGlass}
        title={t('chat.findCity')}
        subtitle={t('chat.findCityDescription')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <CityPickerSheet onSelect={openCityChannel} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
