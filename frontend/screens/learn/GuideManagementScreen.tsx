import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditableItemList } from '../../components/learn/EditableItemList';
import { Screen } from '../../components/shared/Screen';
import { Button } from '../../components/ui/Button';
import { useEditableGuides } from '../../hooks/learn/useEditableLists';

export function GuideManagementScreen(): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const list = useEditableGuides();
  return (
    <Screen
      title={t('guides')}
      footer={
        <Button
          icon="add"
          label={t('editor.newGuide')}
          onPress={() => navigation.navigate('GuideEditor', {})}
        />
      }
      onRefresh={list.query.refetch}
    >
      <EditableItemList
        list={list}
        title={t('editor.guideCount', { count: list.query.data?.length ?? 0 })}
        emptyState={{
          illustration: 'books',
          title: t('editor.noGuides.title'),
          message: t('editor.noGuides.message'),
        }}
        onOpen={(guideId) => navigation.navigate('GuideEditor', { guideId })}
      />
    </Screen>
  );
}
