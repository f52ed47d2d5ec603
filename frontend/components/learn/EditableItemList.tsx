import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditableItemRow } from './EditableItemRow';
import type { IllustrationName } from '../../constants/illustrations';
import type { EditableList } from '../../hooks/learn/useEditableLists';
import { EmptyState } from '../shared/EmptyState';
import { QueryState } from '../shared/QueryState';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

type Props = {
  list: EditableList;
  title: string;
  emptyState: { illustration: IllustrationName; title: string; message: string };
  onOpen: (id: string) => void;
};

/** Courses, lessons or guides in the order in which members see them. */
export function EditableItemList({ list, title, emptyState, onOpen }: Props): ReactNode {
  const { t } = useTranslation(['learn', 'common']);
  const [isReordering, setIsReordering] = useState(false);
  const items = list.query.data ?? [];

  function renderMoveButton(index: number, direction: 'up' | 'down'): ReactNode {
    const targetIndex = direction === 'up' ? index - 1 : index + 1;
    return (
      <IconButton
        icon={`arrow-${direction}`}
        variant="tinted"
        size={32}
        label={t(`editor.move.${direction}`, { title: items[index].title })}
        isDisabled={targetIndex < 0 || targetIndex >= items.length}
        onPress={() => list.moveItem(index, targetIndex)}
      />
    );
  }

  if (items.length === 0) {
    return (
      <QueryState query={list.query}>
        {() => (
          <Card>
            <EmptyState {...emptyState} />
          </Card>
        )}
      </QueryState>
    );
  }
  return (
    <Card isList>
      <Row>
        <Column isFlexible>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Column>
        <Button
          isCompact
          variant="tinted"
          icon={isReordering ? 'checkmark' : 'swap-vertical'}
          label={isReordering ? t('common:done') : t('editor.reorder')}
          isDisabled={items.length < 2 && !isReordering}
          onPress={() => setIsReordering(!isReordering)}
        />
      </Row>
      {items.map((item, index) =>
        isReordering ? (
          <ListRow
            key={item.id}
            title={item.title}
            action={
              <>
                {renderMoveButton(index, 'up')}
                {renderMoveButton(index, 'down')}
              </>
            }
          />
        ) : (
          <EditableItemRow key={item.id} item={item} onPress={() => onOpen(item.id)} />
        ),
      )}
    </Card>
  );
}
