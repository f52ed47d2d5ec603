import range from 'lodash/range';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftMealCard } from './DraftMealCard';
import { MEALS } from '../../domain/logDays';
import { getDraftDayKcal, listOffTargetDays } from '../../domain/planDraft';
import { getDayMeals } from '../../domain/plans';
import type { PlanEditorState } from '../../hooks/plans/usePlanEditor';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip, ChipScroller } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/Progress';
import { Text } from '../ui/Text';

type Props = { editor: PlanEditorState };

/** Edits the meals of one day at a time, under that day's running kcal total. */
export function DraftDays({ editor: { draft, kcalPerDay, updateDraft } }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { formatNumber, formatNutrient } = useFormatter();
  const [selectedDay, setSelectedDay] = useState(1);
  const offTargetDays = listOffTargetDays(draft, kcalPerDay);
  const dayKcal = getDraftDayKcal(draft, selectedDay);
  const isOnTarget = !offTargetDays.includes(selectedDay);
  const offTargetLabel = t(dayKcal > kcalPerDay ? 'editor.tooHigh' : 'editor.tooLow');
  const copiedMeals = getDayMeals(draft.meals, selectedDay - 1).map((meal) => ({
    ...meal,
    day: selectedDay,
  }));

  return (
    <>
      <ChipScroller>
        {range(1, draft.days + 1).map((day) => (
          <Chip
            key={day}
            role="radio"
            icon={offTargetDays.includes(day) ? 'alert-circle-outline' : 'checkmark'}
            label={t('day', { day })}
            isSelected={day === selectedDay}
            onPress={() => setSelectedDay(day)}
          />
        ))}
      </ChipScroller>
      <Card>
        <Row isWrapping justify="space-between">
          <Text variant="heading" aria-live="polite">
            {formatNumber(dayKcal, 0)} / {formatNutrient('kcal', kcalPerDay)}
          </Text>
          <Badge
            tone={isOnTarget ? 'success' : 'warning'}
            label={isOnTarget ? t('editor.onTarget') : offTargetLabel}
          />
        </Row>
        <ProgressBar progress={dayKcal / Math.max(kcalPerDay, 1)} color={isOnTarget ? 'ok' : 'low'} />
      </Card>
      {dayKcal === 0 && copiedMeals.length > 0 && (
        <Button
          variant="tinted"
          icon="copy-outline"
          label={t('editor.copyDay')}
          onPress={() => updateDraft({ meals: [...draft.meals, ...copiedMeals] })}
        />
      )}
      {MEALS.map((meal) => (
        <DraftMealCard
          key={meal}
          day={selectedDay}
          meal={meal}
          meals={draft.meals}
          onChange={(meals) => updateDraft({ meals })}
        />
      ))}
    </>
  );
}
