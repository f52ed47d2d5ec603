import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenCaseCountQuery } from '../../hooks/community/useReports';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function CommunityModerationRows(): ReactNode {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { data: openCaseCount } = useOpenCaseCountQuery();
  return (
    <>
      <ListRow
        title={t('moderation.title')}
        subtitle={t('moderation.subtitle')}
        leading={<IconTile icon="flag-outline" />}
        trailing={openCaseCount ? <Badge isSmall tone="warning" label={String(openCaseCount)} /> : undefined}
        onPress={() => navigation.navigate('ModerationCases')}
      />
      <ListRow
        title={t('suspensions.title')}
        subtitle={t('suspensions.subtitle')}
        leading={<IconTile icon="hourglass-outline" />}
        onPress={() => navigation.navigate('SuspendedMembers')}
      />
    </>
  );
}
