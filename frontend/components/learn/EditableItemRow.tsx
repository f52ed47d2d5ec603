import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LearnCover } from './LearnCover';
import { radii } from '../../constants/theme';
import type { EditableListItem } from '../../hooks/learn/useEditableLists';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

type Props = { item: EditableListItem; onPress: () => void };

export function EditableItemRow({ item, onPress }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const hasCategory = 'category' in item;
  const details = [
    item.isPublished && t('editor.published'),
    hasCategory && t(`categories.${item.category}`),
  ];
  return (
    <ListRow
      title={item.title}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={
        hasCategory ? <LearnCover item={item} style={styles.cover} /> : <IconTile icon="videocam-outline" />
      }
      trailing={item.isPublished ? undefined : <Badge isSmall tone="warning" label={t('editor.draft')} />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ cover: { width: 64, height: 48, borderRadius: radii.field } });
