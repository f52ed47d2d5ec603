import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function LearnModerationRows(): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        title={t('courses')}
        subtitle={t('editor.coursesSubtitle')}
        leading={<IconTile icon="play-circle-outline" />}
        onPress={() => navigation.navigate('CourseManagement')}
      />
      <ListRow
        title={t('guides')}
        subtitle={t('editor.guidesSubtitle')}
        leading={<IconTile icon="reader-outline" />}
        onPress={() => navigation.navigate('GuideManagement')}
      />
    </>
  );
}
