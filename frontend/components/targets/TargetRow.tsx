import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TargetForm } from './TargetForm';
import { useUser } from '../../context/AccountContext';
import type { Nutrient } from '../../domain/nutrients';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { useEditableTargets } from '../../hooks/targets/useTargetSettings';
import { QueryState } from '../shared/QueryState';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { ListSkeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

type Props = { nutrient: Nutrient; amount: number };

export function TargetRow({ nutrient, amount }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const { targetOverrides } = useUser();
  const { formatNutrient, getName } = useFormatter();
  const editableQuery = useEditableTargets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={getName(nutrient)}
        onPress={() => setIsSheetOpen(true)}
        trailing={
          <Row gap="sm">
            {nutrient.code in targetOverrides && <Badge isSmall label={t('targets.custom')} />}
            <Text color="secondaryText">{formatNutrient(nutrient.code, amount)}</Text>
            <Icon name="chevron-forward" size={18} color="neutral" />
          </Row>
        }
      />
      {isSheetOpen && (
        <Sheet title={getName(nutrient)} onClose={() => setIsSheetOpen(false)}>
          <QueryState query={editableQuery} skeleton={<ListSkeleton rowCount={2} />}>
            {(targets) => (
              <TargetForm
                nutrient={nutrient}
                target={targets[nutrient.code]}
                onSaved={() => setIsSheetOpen(false)}
              />
            )}
          </QueryState>
        </Sheet>
      )}
    </>
  );
}
