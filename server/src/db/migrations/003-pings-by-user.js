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
create index "zonesByGroup" on zones ("groupId", "createdAt", id, lat, lng, "radiusM", "isDestination")
`;

export async function up(db) {
  for (const statement of `${isPostgres(db) ? POSTGRES : SQLITE};${BOTH}`.split(';'))
    await sql.raw(statement).execute(db);
}
