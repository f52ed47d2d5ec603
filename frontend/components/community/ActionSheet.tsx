import type { ReactNode } from 'react';

import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export type SheetAction = { label: string; icon: IconName; isDestructive?: boolean; onPress: () => void };

type Props = { title: string; actions: SheetAction[]; onClose: () => void };

export function ActionSheet({ title, actions, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'success'} />}
            trailing={false}
            isDestructive={isDestructive}
            onPress={onPress}
          />
        ))}
      </Column>
    </Sheet>
  );
}
