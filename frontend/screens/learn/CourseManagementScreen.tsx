import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditableItemList } from '../../components/learn/EditableItemList';
import { Screen } from '../../components/shared/Screen';
import { Button } from '../../components/ui/Button';
import { useEditableCourses } from '../../hooks/learn/useEditableLists';

export function CourseManagementScreen(): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const list = useEditableCourses();
  return (
    <Screen
      title={t('courses')}
      footer={
        <Button
          icon="add"
          label={t('editor.newCourse')}
          onPress={() => navigation.navigate('CourseEditor', {})}
        />
      }
      onRefresh={list.query.refetch}
    >
      <EditableItemList
        list={list}
        title={t('editor.courseCount', { count: list.query.data?.length ?? 0 })}
        emptyState={{
          illustration: 'clapperBoard',
          title: t('editor.noCourses.title'),
          message: t('editor.noCourses.message'),
        }}
        onOpen={(courseId) => navigation.navigate('CourseEditor', { courseId })}
      />
    </Screen>
  );
}
