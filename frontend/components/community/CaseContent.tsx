import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PostImage } from './PostImage';
import type { CaseTarget, ReportedVersionRead } from '../../api/generated';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { content: CaseTarget | ReportedVersionRead; isSummary?: boolean };

/** One version of a reported item. A summary shortens the text and omits the image. */
export function CaseContent({ content: { title, text, stars, imageUrl }, isSummary }: Props): ReactNode {
  const { t } = useTranslation('places');
  return (
    <Column gap="sm">
      {title !== null && <Text variant="strong">{title}</Text>}
      {stars !== null && (
        <Row gap="xs">
          <Icon name="star" size={14} color="low" />
          <Text variant="label">{t('reviews.stars', { count: stars })}</Text>
        </Row>
      )}
      {text !== '' && <Text numberOfLines={isSummary ? 3 : undefined}>{text}</Text>}
      {!isSummary && imageUrl !== null && <PostImage imageUrl={imageUrl} />}
    </Column>
  );
}
