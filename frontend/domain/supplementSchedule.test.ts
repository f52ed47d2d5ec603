import { findB12Supplement, listDueSupplements } from './supplementSchedule';
import { buildDoseEntry, buildSupplement } from '../tests/reportFactories';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const sundaySupplement = buildSupplement({ weekdays: [7] });

it('lists a supplement on its weekday', () => {
  expect(listDueSupplements([sundaySupplement], SUNDAY, [])).toEqual([sundaySupplement]);
});

it('omits a supplement on other weekdays', () => {
  expect(listDueSupplements([sundaySupplement], MONDAY, [])).toEqual([]);
});

it('omits only the supplement whose dose is logged', () => {
  const otherSupplement = buildSupplement({ id: 'supplement-2' });
  const dose = buildDoseEntry({ b12: 25 }, { supplementId: sundaySupplement.id });

  expect(listDueSupplements([sundaySupplement, otherSupplement], SUNDAY, [dose])).toEqual([otherSupplement]);
});

it('does not treat a multivitamin as the B12 supplement', () => {
  expect(findB12Supplement([buildSupplement({ kind: 'multivitamin' })])).toBeUndefined();
});
