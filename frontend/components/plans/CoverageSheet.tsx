import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CoverageRead, NutrientCoverageRead } from '../../api/generated';
import { getNutrient, type NutrientCode } from '../../domain/nutrients';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ProgressBar } from '../ui/Progress';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function CoverageRows({ nutrients }: { nutrients: NutrientCoverageRead[] }): ReactNode {
  const { t } = useTranslation('plans');
  const { getName, formatNumber, formatNutrient } = useFormatter();
  return nutrients.map(({ code, amount, minimum, isMet }) => (
    <Column key={code} gap="xs" accessible>
      <Row gap="sm">
        <Column isFlexible>
          <Text variant="label">{getName(getNutrient(code as NutrientCode))}</Text>
        </Column>
        <Text variant="caption" color="secondaryText">
          {formatNumber(amount)} / {formatNutrient(code as NutrientCode, minimum)}
        </Text>
        <Badge
          isSmall
          tone={isMet ? 'success' : 'warning'}
          label={t(isMet ? 'coverage.met' : 'coverage.short')}
        />
      </Row>
      <ProgressBar progress={amount / minimum} color={isMet ? 'ok' : 'low'} />
    </Column>
  ));
}

type Props = { coverage: CoverageRead; onClose: () => void };

export function CoverageSheet({ coverage, onClose }: Props): ReactNode {
  const { t } = useTranslation('plans');
  return (
    <Sheet title={t('coverage.title')} onClose={onClose}>
      <Text variant="caption" color="secondaryText">
        {t('coverage.explanation')}
      </Text>
      <CoverageRows nutrients={coverage.macros} />
      <Text variant="strong" role="heading">
        {t('coverage.supplementNutrients')}
      </Text>
      <Notice tone="b12" message={t('coverage.supplementExplanation')} />
      <CoverageRows nutrients={coverage.supplementNutrients} />
      <Text variant="strong" role="heading">
        {t('coverage.foodNutrients')}
      </Text>
      <CoverageRows nutrients={sortBy(coverage.foodNutrients, 'isMet')} />
    </Sheet>
  );
}
