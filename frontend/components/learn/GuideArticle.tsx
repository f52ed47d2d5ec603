import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LearnCredits } from './LearnCredits';
import { LearnIntroduction } from './LearnIntroduction';
import { LinkedRecipeRows } from './LinkedRecipeRows';
import { MarkdownText } from './MarkdownText';
import type { GuideRead } from '../../api/generated';
import { useOpenLink } from '../../hooks/learn/useLearnNavigation';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { guide: GuideRead };

export function GuideArticle({ guide }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const openLink = useOpenLink(guide.recipes);
  return (
    <>
      <LearnIntroduction item={guide}>
        <Badge label={t(`categories.${guide.category}`)} />
        <Badge
          tone="neutral"
          icon="time-outline"
          label={t('readingTime', { minutes: guide.readingMinutes })}
        />
      </LearnIntroduction>
      <MarkdownText markdown={guide.body} onLinkPress={openLink} />
      {guide.recipes.length > 0 && (
        <Column gap="xs">
          <Text variant="heading" role="heading">
            {t('guideRecipes')}
          </Text>
          <LinkedRecipeRows recipes={guide.recipes} />
        </Column>
      )}
      <LearnCredits />
    </>
  );
}
