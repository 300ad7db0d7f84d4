import { calculateLevelProgress } from '../../src/levels/levels';

test.each([
  [0, 1],
  [99, 1],
  [100, 2],
  [299, 2],
  [300, 3],
  [799, 3],
  [800, 4],
  [1999, 4],
  [2000, 5],
])('%d points is level %d', (points, expected) => {
  expect(calculateLevelProgress(points).level.number).toBe(expected);
});

test('progress is measured from the threshold of the current level', () => {
  expect(calculateLevelProgress(550).progress).toBe(0.5);
});

test('the highest level has a full bar', () => {
  expect(calculateLevelProgress(2000)).toMatchObject({ nextLevel: undefined, progress: 1 });
});
