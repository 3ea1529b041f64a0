import { sql } from 'kysely';
import { isPostgres } from '../queries.js';

// Each index that is ordered by user costs every ping one more page written. One is enough.
const POSTGRES = 'drop index "pingsByTime"';

const SQLITE = `
create table "newPings" (
  "userId" text not null references users on delete cascade,
  id text not null,
  at bigint not null,
  lat double precision not null,
  lng double precision not null,
  accuracy double precision not null,
  "expiresAt" bigint not null,
  primary key ("userId", id)
) without rowid;
insert into "newPings" select "userId", id, at, lat, lng, accuracy, "expiresAt" from pings;
drop table pings;
alter table "newPings" rename to pings;
create index "pingsByExpiry" on pings ("expiresAt")
`;

const BOTH = `
drop index "zonesByGroup";
create index "zonesByGroup" on zones ("groupId", "createdAt", id, lat, lng, "radiusM", "isDestination");

create index "tripsByCategory" on trips ("userId", category, "startAt", id, date, distance);
drop index "tripsByDistance";
create index "tripsByDistance" on trips ("userId", distance, id, "startAt", date, category);
create index "tripsByCategoryAndDistance" on trips ("userId", category, distance, id, date);
drop index "tripsByVehicle";
create index "tripsByVehicle" on trips ("vehicleId", "userId");

create table "tripMonths" (
  "userId" text not null references users on delete cascade,
  month text not null,
  category text not null,
  count integer not null,
  metres bigint not null,
  primary key ("userId", month, category)
);
insert into "tripMonths"
  select "userId", substr(date, 1, 7), category, count(*), sum(round(distance * 1000))
  from trips group by 1, 2, 3;

create index "issuesByStatus" on issues ("vehicleId", status, "detectedAt", id);
create index "alertsToMail" on alerts ("userId") where "mailDueAt" is not null;
create index "zoneEventsByMember" on "zoneEvents" ("groupId", "userId", at);
create index "groupsByOwner" on groups ("ownerId");
create index "journeysByZone" on journeys ("zoneId")
`;

export async function up(db) {
  for (const statement of `${isPostgres(db) ? POSTGRES : SQLITE};${BOTH}`.split(';'))
    await sql.raw(statement).execute(db);
}
