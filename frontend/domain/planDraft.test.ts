import { createPlanDraft, listDraftMeals, listOffTargetDays } from './planDraft';

const draft = {
  ...createPlanDraft(),
  days: 3,
  meals: [
    { day: 1, kcalPerServing: 520, servings: 4 },
    { day: 2, kcalPerServing: 530, servings: 4 },
    { day: 4, kcalPerServing: 500, servings: 1 },
  ],
};

it('lists empty days and days more than 5% from the stated kcal', () => {
  expect(listOffTargetDays(draft, 2000)).toEqual([2, 3]);
});

it('lists every day while the stated kcal is missing', () => {
  expect(listOffTargetDays(draft, 0)).toEqual([1, 2, 3]);
});

it('omits the meals of days after the last', () => {
  expect(listDraftMeals(draft).map((meal) => meal.day)).toEqual([1, 2]);
});
