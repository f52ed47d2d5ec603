import { getCurrentDay, getEnrolmentState, getPlanDay, getPlanDayRef, isMealLogged } from './plans';
import { buildLogEntry } from '../tests/factories';
import { buildEnrolment } from '../tests/planFactories';

const enrolment = buildEnrolment();

it('counts plan days across a clock change', () => {
  expect(getPlanDay(enrolment, '2027-03-29')).toBe(3);
});

it('stays on day 1 when the phone’s date precedes the start date', () => {
  expect(getCurrentDay(enrolment, '2027-03-26')).toBe(1);
});

it.each([
  ['active', '2027-03-29', 'active'],
  ['active', '2027-03-30', 'completed'],
  ['stopped', '2027-03-30', 'stopped'],
])('reads a stored %s enrolment on %s as %s', (state, today, expected) => {
  expect(getEnrolmentState(buildEnrolment({ state }), today)).toBe(expected);
});

it('gives a swapped meal another reference', () => {
  const [meal] = enrolment.plan.dayMeals;
  expect(getPlanDayRef(enrolment, { ...meal, recipeId: 'soup' })).not.toBe(getPlanDayRef(enrolment, meal));
});

it.each([
  [{ foodId: 'soup', meal: 'lunch' }, true],
  [{ foodId: 'soup', meal: 'dinner' }, false],
  [{ foodId: 'salad', meal: 'lunch' }, false],
  [{ foodId: 'soup', meal: 'lunch', planDayRef: 'another-meal' }, false],
])('reads entry %j as the planned lunch: %s', (fields, expected) => {
  const meal = { ...enrolment.plan.dayMeals[0], recipeId: 'soup', meal: 'lunch' };
  expect(isMealLogged(enrolment, meal, [buildLogEntry(fields)])).toBe(expected);
});
