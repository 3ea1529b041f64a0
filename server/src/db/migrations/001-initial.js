import { sql } from 'kysely';

// One schema serves SQLite and PostgreSQL: instants are epoch milliseconds, flags are 0 or 1,
// and structured values are JSON text.
const STATEMENTS = `
create table users (
  id text primary key,
  email text not null unique,
  "displayName" text not null,
  units text not null,
  "timeZone" text,
  "locationAccess" text,
  notifications text not null,
  "createdAt" bigint not null
);
create table "signInCodes" (
  email text primary key,
  "codeHash" text not null,
  tries integer not null,
  "expiresAt" bigint not null
);
create table attempts (
  key text primary key,
  count integer not null,
  "expiresAt" bigint not null
);
create table sessions (
  id text primary key,
  "tokenHash" text not null unique,
  "userId" text not null references users on delete cascade,
  "expiresAt" bigint not null
);
create index "sessionsByUser" on sessions ("userId");

create table groups (
  id text primary key,
  name text not null,
  "ownerId" text references users on delete set null,
  "inviteCode" text not null unique,
  "inviteExpiresAt" bigint not null,
  "createdAt" bigint not null
);
create table memberships (
  "groupId" text not null references groups on delete cascade,
  "userId" text not null references users on delete cascade,
  role text not null,
  "consentAt" bigint not null,
  consent text not null,
  "lastPing" text,
  "lastSeenAt" bigint,
  presence text not null,
  cars text not null,
  followers text not null,
  primary key ("groupId", "userId")
);
create index "membershipsByUser" on memberships ("userId");
create table pings (
  "userId" text not null references users on delete cascade,
  id text not null,
  at bigint not null,
  lat double precision not null,
  lng double precision not null,
  accuracy double precision not null,
  "expiresAt" bigint not null,
  primary key ("userId", id)
);
create index "pingsByTime" on pings ("userId", at);
create index "pingsByExpiry" on pings ("expiresAt");
create table zones (
  id text primary key,
  "groupId" text not null references groups on delete cascade,
  name text not null,
  lat double precision not null,
  lng double precision not null,
  "radiusM" integer not null,
  "isDestination" integer not null,
  "alertUserIds" text not null,
  "createdAt" bigint not null
);
create index "zonesByGroup" on zones ("groupId");
create table "zoneEvents" (
  id text primary key,
  "groupId" text not null,
  "zoneId" text not null references zones on delete cascade,
  "userId" text not null,
  kind text not null,
  certainty text not null,
  at bigint not null,
  after bigint,
  "expiresAt" bigint not null,
  foreign key ("groupId", "userId") references memberships on delete cascade
);
create index "zoneEventsByGroup" on "zoneEvents" ("groupId", at, id);
create index "zoneEventsByZone" on "zoneEvents" ("zoneId");
create index "zoneEventsByExpiry" on "zoneEvents" ("expiresAt");

create table "expectedArrivals" (
  id text primary key,
  "groupId" text not null,
  "zoneId" text not null references zones on delete cascade,
  "userId" text not null,
  time text not null,
  weekdays text not null,
  "timeZone" text not null,
  skip text,
  "nextAt" bigint not null,
  foreign key ("groupId", "userId") references memberships on delete cascade
);
create index "expectedArrivalsByGroup" on "expectedArrivals" ("groupId", "userId");
create table journeys (
  id text primary key,
  "groupId" text not null,
  "zoneId" text not null references zones on delete cascade,
  "userId" text not null,
  "expectedArrivalId" text references "expectedArrivals" on delete cascade,
  state text not null,
  "scheduledFor" bigint,
  "expectBy" bigint not null,
  "startDistanceM" double precision,
  "createdAt" bigint not null,
  "expiresAt" bigint not null,
  foreign key ("groupId", "userId") references memberships on delete cascade
);
create index "journeysByGroup" on journeys ("groupId", "userId");

create table vehicles (
  id text primary key,
  "ownerId" text not null references users on delete cascade,
  "groupId" text references groups on delete set null,
  vin text,
  year integer not null,
  make text not null,
  model text not null,
  engine text not null,
  nickname text not null,
  plate text,
  odometer text not null,
  "healthState" text not null,
  thinning text,
  "lastScanAt" bigint,
  "deviceId" text,
  "deviceFirmware" text,
  "devicePairedAt" bigint,
  "deviceSeenAt" bigint,
  "createdAt" bigint not null
);
create index "vehiclesByOwner" on vehicles ("ownerId");
create index "vehiclesByGroup" on vehicles ("groupId");
create table readings (
  id text primary key,
  "vehicleId" text not null references vehicles on delete cascade,
  at bigint not null,
  "batteryVolts" double precision,
  ignition integer,
  activity text not null,
  odometer double precision,
  codes text,
  monitors text,
  "expiresAt" bigint
);
create index "readingsByTime" on readings ("vehicleId", at, id);
create index "readingsByExpiry" on readings ("expiresAt") where "expiresAt" is not null;
create table issues (
  id text primary key,
  "vehicleId" text not null references vehicles on delete cascade,
  code text not null,
  severity text not null,
  status text not null,
  "detectedAt" bigint not null,
  "resolvedAt" bigint
);
create index "issuesByVehicle" on issues ("vehicleId", "detectedAt", id);
create unique index "oneOpenIssuePerCode" on issues ("vehicleId", code) where status = 'open';
create table "knowledgeEntries" (
  code text not null,
  position integer not null,
  vehicles text not null,
  guidance text not null,
  primary key (code, position)
);

create table trips (
  id text primary key,
  "userId" text not null references users on delete cascade,
  "vehicleId" text references vehicles on delete set null,
  "startAt" bigint not null,
  "endAt" bigint not null,
  "utcOffsetMinutes" integer not null,
  date text not null,
  distance double precision not null,
  category text not null,
  source text not null,
  "isTypedIn" integer not null,
  note text
);
create index "tripsByDate" on trips ("userId", "startAt", id, date, category, distance);
create index "tripsByDistance" on trips ("userId", distance, id);
create index "tripsByVehicle" on trips ("vehicleId");
create table "tripRoutes" (
  "tripId" text primary key references trips on delete cascade,
  points text not null
);

create table alerts (
  id text primary key,
  "userId" text not null references users on delete cascade,
  type text not null,
  kind text not null,
  title text not null,
  body text not null,
  about text not null,
  at bigint not null,
  "raisedAt" bigint not null,
  "zoneEventId" text,
  "readAt" bigint,
  "mailDueAt" bigint,
  "expiresAt" bigint not null
);
create index "alertsByUser" on alerts ("userId", "raisedAt", id);
create index "alertsByExpiry" on alerts ("expiresAt");
create table "unconfirmedAlerts" (
  "sessionId" text not null references sessions on delete cascade,
  "alertId" text not null references alerts on delete cascade,
  primary key ("sessionId", "alertId")
);
create index "unconfirmedByAlert" on "unconfirmedAlerts" ("alertId");

create table jobs (
  key text primary key,
  kind text not null,
  payload text not null,
  "runAt" bigint not null,
  failures integer not null,
  claim text
);
create index "jobsByTime" on jobs ("runAt")
`;

export async function up(db) {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);
}
