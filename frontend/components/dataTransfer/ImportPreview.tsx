import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportSummary } from '../../api/generated';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Divider, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const COUNT_NAMES = ['newCount', 'duplicateCount', 'skippedCount'] as const;

type Props = { fileName: string; summary: ImportSummary };

export function ImportPreview({ fileName, summary }: Props): ReactNode {
  const { t } = useTranslation('dataTransfer');
  const { formatDate, formatNumber, formatNutrient } = useFormatter();
  const { firstDate, lastDate, samples, unconvertibleColumns } = summary;
  return (
    <>
      <Card>
        <ListRow
          title={fileName}
          subtitle={t(`formats.${summary.format}`)}
          leading={<IconTile icon="document-text-outline" />}
        />
        <Row>
          {COUNT_NAMES.map((name) => (
            <Column key={name} isFlexible accessible>
              <Text variant="title" align="center" color={name === 'newCount' ? 'link' : 'text'}>
                {formatNumber(summary[name])}
              </Text>
              <Text variant="caption" align="center" color="secondaryText">
                {t(`preview.${name}`)}
              </Text>
            </Column>
          ))}
        </Row>
        <Divider />
        <Text variant="caption" align="center" color="secondaryText">
          {firstDate && lastDate
            ? `${formatDate(firstDate, 'medium')} – ${formatDate(lastDate, 'medium')}`
            : t('preview.nothingNew')}
        </Text>
      </Card>
      {unconvertibleColumns.length > 0 && (
        <Notice message={t('preview.unconvertible', { columns: unconvertibleColumns.join(', ') })} />
      )}
      {samples.length > 0 && (
        <Card isList title={t('preview.samples')}>
          {samples.map(({ date, name, kcal, kg }, index) => (
            <ListRow
              key={index}
              title={kg === null ? String(name) : `${formatNumber(kg, 1)} kg`}
              subtitle={formatDate(date, 'medium')}
              trailing={kcal !== null && <Text variant="label">{formatNutrient('kcal', kcal)}</Text>}
            />
          ))}
        </Card>
      )}
    </>
  );
}
