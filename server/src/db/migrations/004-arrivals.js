import { sql } from 'kysely';

const STATEMENTS = `
alter table sessions add name text;
alter table sessions add "isBrowser" integer not null default 0;
alter table sessions add "createdAt" bigint;
alter table sessions add sharing text not null default 'mayTake';
alter table sessions add "locationAccess" text;
alter table sessions add "borrowerId" text;
alter table sessions add "borrowedUntil" bigint;

alter table memberships add track text not null default '{}';

alter table zones add "memberIds" text;
alter table zones add night text;
update zones set "isDestination" = 1 where id in (
  select "zoneId" from "expectedArrivals"
  union select "zoneId" from journeys where state in ('underWay', 'asked', 'late')
);

alter table "expectedArrivals" add "alertUserIds" text not null default '[]';
alter table "expectedArrivals" add "isDropOff" integer not null default 0;
alter table "expectedArrivals" add skips text not null default '[]';
update "expectedArrivals" set skips = '[' || skip || ']' where skip is not null;
alter table "expectedArrivals" drop column skip;

create table "newJourneys" (
  id text primary key,
  "groupId" text not null,
  "zoneId" text references zones on delete cascade,
  "userId" text not null,
  "expectedArrivalId" text references "expectedArrivals" on delete cascade,
  state text not null,
  "createdAt" bigint not null,
  details text not null,
  "expiresAt" bigint,
  foreign key ("groupId", "userId") references memberships on delete cascade
);

create table "clockSteps" (
  "serverId" text primary key,
  "byMs" bigint not null,
  at bigint not null,
  "expiresAt" bigint not null
);

update jobs set kind = 'checkMember' where kind in ('checkJourney', 'checkSilentArrival')
`;

const AFTERWARDS = `
drop table journeys;
alter table "newJourneys" rename to journeys;
create index "journeysByGroup" on journeys ("groupId", "userId");
create index "journeysByUser" on journeys ("userId", state);
create index "journeysByZone" on journeys ("zoneId")
`;

const MINUTE = 60_000;

async function run(db, statements) {
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}

const allOf = (db, table) => db.selectFrom(table).selectAll().execute();

export async function up(db) {
  await run(db, STATEMENTS);
  const zones = new Map((await allOf(db, 'zones')).map((zone) => [zone.id, zone]));
  const members = await allOf(db, 'memberships');
  for (const member of members) await convertMember(db, member, zones);
  for (const arrival of await allOf(db, 'expectedArrivals'))
    await nameWatchers(db, arrival, zones, members);
  for (const journey of await allOf(db, 'journeys')) await convertJourney(db, journey);
  await run(db, AFTERWARDS);
}

function convertMember(db, { groupId, userId, lastPing, lastSeenAt, presence }, zones) {
  const known = JSON.parse(lastPing);
  const fix = known && { lat: known.lat, lng: known.lng, accuracy: known.accuracy, at: known.at };
  const track = {
    heardAt: lastSeenAt,
    trust: { trusted: fix, jump: null },
    motion: { anchor: fix, movedAt: null, travelledAt: null },
    gaps: [],
    walk: null,
    onRoadAt: fix?.at ?? null,
    legFrom: null,
  };
  const converted = Object.entries(JSON.parse(presence)).map(([zoneId, old]) => [
    zoneId,
    convertPresence(old, zones.get(zoneId)),
  ]);
  return db
    .updateTable('memberships')
    .set({ track: JSON.stringify(track), presence: JSON.stringify(Object.fromEntries(converted)) })
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .execute();
}

function convertPresence({ side, at, leaving, entered, insideAt, arrivalDueAt }, zone) {
  if (side === 'passing') {
    const waiting = { slowed: null, halted: null, silence: 2 * MINUTE, silentAt: arrivalDueAt };
    return {
      side: 'outside',
      entering: { ...entered, heardAt: insideAt, isBelieved: true, ...waiting },
    };
  }
  const times = { arrivedAt: null, heardAt: at, since: at, until: at };
  const stay = { ...times, isParked: false, isDrivingOff: false };
  return {
    side,
    ...(side === 'inside' && zone?.isDestination && { stay }),
    ...(leaving && { leaving: { ...leaving, isClear: true, isMarked: false } }),
  };
}

// Who added an expected arrival was not kept, so every organizer is named.
function nameWatchers(db, { id, groupId, zoneId, userId }, zones, members) {
  const organizerIds = members
    .filter((member) => member.groupId === groupId && member.role === 'organizer')
    .map((member) => member.userId);
  const named = new Set([...JSON.parse(zones.get(zoneId).alertUserIds), ...organizerIds]);
  named.delete(userId);
  return db
    .updateTable('expectedArrivals')
    .set({ alertUserIds: JSON.stringify([...named]) })
    .where('id', '=', id)
    .execute();
}

async function convertJourney(db, { scheduledFor, expectBy, startDistanceM, ...journey }) {
  const { id, groupId, userId, state, createdAt, expiresAt } = journey;
  const isOpen = ['underWay', 'asked', 'late'].includes(state);
  const details = {
    scheduledFor,
    expectBy,
    startDistanceM,
    place: null,
    isDropOff: false,
    alertUserIds: null,
    contactIds: [],
    worriedIds: [],
    warnings: [],
    ...{
      countsFrom: createdAt - MINUTE,
      isThere: false,
      beganThere: true,
      arrivedAt: null,
      leftAt: null,
    },
    timedAt: scheduledFor ? null : createdAt,
    reopenedAt: null,
    lateAt: state === 'late' ? expectBy + 10 * MINUTE : null,
  };
  await db
    .insertInto('newJourneys')
    .values({ ...journey, details: JSON.stringify(details), expiresAt: isOpen ? null : expiresAt })
    .execute();
  // A late journey had no timer, and now needs one to come to an end.
  if (state !== 'late') return;
  const payload = JSON.stringify({ groupId, userId });
  await db
    .insertInto('jobs')
    .values({
      key: `checkMember:${id}`,
      kind: 'checkMember',
      payload,
      userId,
      runAt: 0,
      failures: 0,
    })
    .execute();
}
