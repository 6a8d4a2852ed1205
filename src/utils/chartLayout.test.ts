import { createCountAxis, layoutStackedBars } from './chartLayout';

test.each([
  [0, [0, 1, 2]],
  [5, [0, 2, 4, 6]],
  [20, [0, 5, 10, 15, 20]],
])('the axis for a largest count of %i has ticks %j', (largestCount, expectedTicks) => {
  expect(createCountAxis(largestCount).ticks).toEqual(expectedTicks);
});

test('stacks the non-zero segments from the bottom', () => {
  const stack = [
    { group: 'hard', count: 1 },
    { group: 'soft', count: 0 },
    { group: 'loose', count: 2 },
  ];
  expect(layoutStackedBars([stack], { width: 20, height: 100, maxCount: 4 })).toMatchObject([
    { group: 'hard', y: 75, height: 25 },
    { group: 'loose', y: 25, height: 50 },
  ]);
});
