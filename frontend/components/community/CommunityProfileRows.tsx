import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function CommunityProfileRows(): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        title={t('myPosts.title')}
        leading={<IconTile icon="chatbubbles-outline" />}
        onPress={() => navigation.navigate('MyPosts')}
      />
      <ListRow
        title={t('blocks.title')}
        leading={<IconTile icon="ban-outline" />}
        onPress={() => navigation.navigate('BlockedMembers')}
      />
    </>
  );
}
