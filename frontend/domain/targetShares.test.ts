import { listTopTargetShares } from './targetShares';

const TARGETS = { fibreG: 25, micro: { iron: { min: 18 }, zinc: { min: 8 }, sodium: { min: 0, max: 2300 } } };

function listShares(amounts) {
  return listTopTargetShares(amounts, TARGETS).map(({ nutrient, share }) => [nutrient.code, share]);
}

it('lists the largest share first', () => {
  expect(listShares({ fibre: 5, iron: 9 })).toEqual([
    ['iron', 0.5],
    ['fibre', 0.2],
  ]);
});

it('omits trace amounts and nutrients without a minimum', () => {
  expect(listShares({ zinc: 0.1, sodium: 2000 })).toEqual([]);
});
