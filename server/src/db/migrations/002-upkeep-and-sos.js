import { sql } from 'kysely';
import { isPostgres } from '../queries.js';

// Alerts and jobs gain keys to whom and what they are about, so that they go when that does.
const STATEMENTS = `
alter table alerts add "aboutUserId" text references users on delete cascade;
alter table alerts add "aboutVehicleId" text references vehicles on delete cascade;
create index "alertsAboutUser" on alerts ("aboutUserId") where "aboutUserId" is not null;
create index "alertsAboutVehicle" on alerts ("aboutVehicleId") where "aboutVehicleId" is not null;

alter table jobs add "userId" text references users on delete cascade;
alter table jobs add "vehicleId" text references vehicles on delete cascade;
create index "jobsByUser" on jobs ("userId") where "userId" is not null;
create index "jobsByVehicle" on jobs ("vehicleId") where "vehicleId" is not null;

alter table vehicles add "reminderKm" double precision;

create table reminders (
  id text primary key,
  "vehicleId" text not null references vehicles on delete cascade,
  type text not null,
  title text not null,
  "dueDate" text,
  "dueOdometer" integer,
  "intervalMonths" integer,
  "intervalKm" double precision,
  "alertedState" text not null,
  "doneOn" text
);
create index "remindersByVehicle" on reminders ("vehicleId", "doneOn", id);

create table records (
  id text primary key,
  "vehicleId" text not null references vehicles on delete cascade,
  date text not null,
  odometer integer,
  service text not null,
  cost double precision,
  "shopName" text,
  note text
);
create index "recordsByVehicle" on records ("vehicleId", date, id);

create table chats (
  "userId" text not null references users on delete cascade,
  id text not null,
  "vehicleId" text not null references vehicles on delete cascade,
  question text not null,
  answer text not null,
  at bigint not null,
  primary key ("userId", id)
);
create index "chatsByVehicle" on chats ("vehicleId", "userId", at, id);

create table shops (
  id text primary key,
  name text not null,
  lat double precision not null,
  lng double precision not null,
  phone text,
  email text,
  address text,
  x double precision not null,
  y double precision not null,
  z double precision not null,
  "importId" text
);
create index "shopsByPlace" on shops (z, x, y, "importId", id) where "importId" is not null;

create table appointments (
  id text primary key,
  "userId" text not null references users on delete cascade,
  "vehicleId" text not null references vehicles on delete cascade,
  "shopId" text not null references shops,
  slot bigint not null,
  "issueIds" text not null,
  note text,
  state text not null,
  delivery text not null,
  "tokenHash" text unique
);
create index "appointmentsByUser" on appointments ("userId", slot, id);
create index "appointmentsByVehicle" on appointments ("vehicleId");

create table contacts (
  id text primary key,
  "userId" text not null references users on delete cascade,
  name text not null,
  phone text not null,
  email text,
  "createdAt" bigint not null
);
create index "contactsByUser" on contacts ("userId");

create table "sosCalls" (
  id text primary key,
  "userId" text not null references users on delete cascade,
  at bigint not null,
  outcome text not null,
  "expiresAt" bigint not null
);
create index "sosCallsByUser" on "sosCalls" ("userId")
`;

const LINKS = [
  { table: 'alerts', column: 'aboutUserId', json: 'about', field: 'userId', to: 'users' },
  { table: 'alerts', column: 'aboutVehicleId', json: 'about', field: 'vehicleId', to: 'vehicles' },
  { table: 'jobs', column: 'userId', json: 'payload', field: 'userId', to: 'users' },
  { table: 'jobs', column: 'vehicleId', json: 'payload', field: 'vehicleId', to: 'vehicles' },
];

export async function up(db) {
  for (const statement of STATEMENTS.split(';')) await sql.raw(statement).execute(db);

  const asJson = isPostgres(db) ? '::json' : '';
  for (const { table, column, json, field, to } of LINKS) {
    const linked = `select id from ${to} where id = ${table}.${json}${asJson} ->> '${field}'`;
    await sql.raw(`update ${table} set "${column}" = (${linked})`).execute(db);
  }
}
