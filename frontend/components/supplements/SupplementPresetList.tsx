import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SUPPLEMENT_KINDS } from '../../domain/supplementPresets';
import { SupplementThumbnail } from '../shared/SupplementThumbnail';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function SupplementPresetList(): ReactNode {
  const { t } = useTranslation('supplements');
  const navigation = useNavigation();
  return (
    <Card isList title={t('add')}>
      {SUPPLEMENT_KINDS.map((kind) => (
        <ListRow
          key={kind}
          title={t(`kinds.${kind}.name`)}
          subtitle={t(`kinds.${kind}.summary`)}
          leading={<SupplementThumbnail kind={kind} />}
          onPress={() => navigation.navigate('SupplementEditor', { kind })}
        />
      ))}
    </Card>
  );
}
