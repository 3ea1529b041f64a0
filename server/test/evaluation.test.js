import { daysOfWarning, steadyOnesNamed } from '../../bench/eval/generatedBatteries.js';

test('a noisy battery that loses 0.05 V a day is named at least five days before 11.8 V', () => {
  expect(
    Math.min(...daysOfWarning(12.6, 0, 100), ...daysOfWarning(12.6, 30, 100)),
  ).toBeGreaterThanOrEqual(5);
});

test('under 1 in 100 steady batteries is named in 90 days', () => {
  expect(steadyOnesNamed(12.5, 200)).toBeLessThan(2);
});
