import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImageSource } from '../../services/imagePicker';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

type Props = { onSelect: (source: ImageSource) => void; onClose: () => void };

export function ImageSourceSheet({ onSelect, onClose }: Props): ReactNode {
  const { t } = useTranslation('images');
  return (
    <Sheet title={t('add')} onClose={onClose}>
      <Column>
        {SOURCES.map(({ source, icon }) => (
          <ListRow
            key={source}
            title={t(`sources.${source}`)}
            leading={<IconTile icon={icon} />}
            onPress={() => {
              onClose();
              onSelect(source);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
