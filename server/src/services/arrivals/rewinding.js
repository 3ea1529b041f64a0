import { EXPECTED_JOURNEY_TIME, isWaiting } from '@tracker/shared';
import { findExpectedArrivals } from '../../models/expectedArrivals.js';
import { findJourneysIn } from '../../models/journeys.js';
import { announceGroupChange } from '../family/groupAccess.js';
import { scheduleAnew } from './expectedArrivals.js';
import { changeJourney, closeWatches, watchOf } from './memberWatch.js';

/** After the server's clock was set back. `rewind(state)` moves the instants that it made wrong. */
export async function rewindCircle(tx, before, rewind) {
  const circle = {
    ...before,
    members: before.members.map(rewind),
    journeys: await findJourneysIn(tx.db, before.group.id),
  };
  const watches = circle.members.map((member) => watchOf(circle, member));
  for (const watch of watches)
    for (const journey of watch.journeys) rewindJourney(watch, journey, rewind, tx.now);
  await closeWatches(tx, watches);
  for (const arrival of await findExpectedArrivals(tx.db, [circle.group.id]))
    await scheduleAnew(tx, arrival);
  announceGroupChange(tx, circle);
}

function rewindJourney(watch, journey, rewind, now) {
  const { scheduledFor, createdAt, countsFrom, lateAt } = journey;
  const moved = rewind(journey);
  // "On my way" keeps the time that it had left. An expected arrival goes by the clock on the wall.
  const expectBy = journey.expectBy + (scheduledFor ? 0 : moved.createdAt - createdAt);
  const rewound = {
    ...moved,
    expectBy,
    ...(scheduledFor && { scheduledFor, createdAt, countsFrom }),
  };
  const wasTooEarly = isWaiting(journey) && journey.state !== 'underWay' && expectBy > now;
  const news = isWaiting(journey) && lateAt != null && 'tooEarly';

  if (scheduledFor - EXPECTED_JOURNEY_TIME > now)
    changeJourney(watch, { ...rewound, state: 'withdrawn' }, news);
  else if (wasTooEarly) changeJourney(watch, { ...rewound, state: 'underWay' }, news);
  else changeJourney(watch, rewound);
}
