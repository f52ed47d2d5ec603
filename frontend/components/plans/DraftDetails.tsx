import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCountRow } from './DayCountRow';
import { listDraftMeals, MAX_PLAN_DAYS } from '../../domain/planDraft';
import { PLAN_GOALS } from '../../domain/plans';
import type { PlanEditorState } from '../../hooks/plans/usePlanEditor';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Select } from '../ui/Select';
import { SwitchRow } from '../ui/SwitchRow';
import { FormTextField } from '../ui/TextField';

type Props = { editor: PlanEditorState };

export function DraftDetails({ editor: { form, draft, updateDraft } }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { control } = form;
  const coverMeals = uniqBy(listDraftMeals(draft), 'recipeId');
  const coverMeal = coverMeals.find((meal) => meal.recipeId === draft.coverRecipeId) ?? coverMeals.at(0);
  return (
    <>
      <Card>
        <FormTextField control={control} name="title" label={t('editor.title')} />
        <FormTextField control={control} name="description" label={t('editor.description')} multiline />
        <FormTextField
          control={control}
          name="kcalPerDay"
          label={t('editor.kcal')}
          unit="kcal"
          inputMode="numeric"
        />
      </Card>
      <Card isList>
        <DayCountRow value={draft.days} max={MAX_PLAN_DAYS} onChange={(days) => updateDraft({ days })} />
        <ListRow
          title={t('editor.goal')}
          action={
            <Select
              label={t('editor.goal')}
              options={PLAN_GOALS.map((goal) => ({ value: goal, label: t(`goals.${goal}`) }))}
              value={draft.goal}
              onChange={(goal) => updateDraft({ goal })}
            />
          }
        />
        <SwitchRow
          title={t('editor.premium')}
          subtitle={t('editor.premiumHint')}
          value={draft.premium}
          onChange={(premium) => updateDraft({ premium })}
        />
      </Card>
      {coverMeal && (
        <Card title={t('editor.cover')}>
          <Row>
            <FoodThumbnail thumbnail={coverMeal.thumbnailUrl} size={60} />
            <Select
              label={t('editor.cover')}
              options={coverMeals.map((meal) => ({ value: meal.recipeId, label: meal.title }))}
              value={coverMeal.recipeId}
              onChange={(coverRecipeId) => updateDraft({ coverRecipeId })}
            />
          </Row>
        </Card>
      )}
      <Card>
        <FormTextField control={control} name="titleEs" label={t('editor.titleEs')} />
        <FormTextField control={control} name="descriptionEs" label={t('editor.descriptionEs')} multiline />
      </Card>
    </>
  );
}
