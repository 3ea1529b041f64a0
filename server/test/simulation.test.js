import { judge, simulateRound } from '../../bench/simulation/simulate.js';

test('of 120 troubled journeys, all that never arrive end late, and none that arrive on time is', async () => {
  const { arrived, lost, missedLate, falseLate } = judge(await simulateRound(1, 120));
  expect(Math.min(arrived.length, lost.length)).toBeGreaterThan(40);
  expect([...missedLate, ...falseLate].map(({ plan, alerts }) => [plan.outcome, alerts])).toEqual(
    [],
  );
}, 300_000);
