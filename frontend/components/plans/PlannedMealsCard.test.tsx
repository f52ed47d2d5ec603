import { screen } from '@testing-library/react-native';

import { PlannedMealsCard } from './PlannedMealsCard';
import { addCalendarDays, toCalendarDate } from '../../domain/dates';
import { buildEnrolment } from '../../tests/planFactories';
import { renderInApp } from '../../tests/renderInApp';
import { stubApi } from '../../tests/stubApi';

it('offers the last dinner of a plan on the day after it completed', async () => {
  const yesterday = addCalendarDays(toCalendarDate(new Date()), -1);
  const dinner = {
    index: 0,
    day: 1,
    meal: 'dinner',
    title: 'Dal',
    thumbnailUrl: '/dal.webp',
    servings: 1,
    kcal: 500,
  };
  const enrolment = buildEnrolment({
    startDate: yesterday,
    state: 'completed',
    plan: { days: 1, dayMeals: [dinner] },
  });
  stubApi({ 'GET /me/plan-enrolment': () => ({ enrolment }) });

  await renderInApp(<PlannedMealsCard date={yesterday} />);

  expect(await screen.findByRole('button', { name: 'Log this: Dal' })).toBeOnTheScreen();
});
