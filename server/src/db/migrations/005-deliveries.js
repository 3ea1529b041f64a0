import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';

const STATEMENTS = `
alter table users add phone text;

alter table "sosCalls" add "sessionId" text;
alter table "sosCalls" add places text not null default '[]';
alter table "sosCalls" add "sharingUntil" bigint not null default 0;
alter table "sosCalls" add state text not null default 'lapsed';
alter table "sosCalls" add "endedAt" bigint;
alter table "sosCalls" add "endedBy" text references users on delete set null;
create index "sosCallsByCloser" on "sosCalls" ("endedBy") where "endedBy" is not null;

create table "sosWatchers" (
  "sosId" text not null references "sosCalls" on delete cascade,
  "userId" text not null references users on delete cascade,
  "answeredAt" bigint,
  primary key ("sosId", "userId")
);
create index "sosWatchersByUser" on "sosWatchers" ("userId");

create table deliveries (
  id text primary key,
  path text not null,
  state text not null,
  problem text,
  urgency integer not null,
  "userId" text references users on delete cascade,
  "senderId" text references users on delete cascade,
  "alertId" text references alerts on delete cascade,
  "sessionId" text references sessions on delete set null,
  "contactId" text references contacts on delete cascade,
  "sosId" text references "sosCalls" on delete set null,
  "appointmentId" text,
  story text,
  mail text,
  turn integer not null default 0,
  "runAt" bigint,
  claim text,
  failures integer not null default 0,
  "triedAt" bigint,
  "createdAt" bigint not null,
  "expiresAt" bigint
);
create index "deliveriesToPhones" on deliveries ("sessionId", state, urgency, "createdAt") where "sessionId" is not null;
create index "deliveriesToMail" on deliveries ("runAt") where "runAt" is not null;
create index "deliveriesByStory" on deliveries (story) where story is not null and "runAt" is not null;
create index "deliveriesByTry" on deliveries ("triedAt") where "triedAt" is not null;
create index "deliveriesByUser" on deliveries ("userId", path, "createdAt");
create index "deliveriesBySender" on deliveries ("senderId") where "senderId" is not null;
create index "deliveriesByAlert" on deliveries ("alertId");
create index "deliveriesByContact" on deliveries ("contactId") where "contactId" is not null;
create index "deliveriesBySos" on deliveries ("sosId") where "sosId" is not null;
create index "deliveriesByAppointment" on deliveries ("appointmentId") where "appointmentId" is not null;
create index "deliveriesByExpiry" on deliveries ("expiresAt") where "expiresAt" is not null;

insert into deliveries (id, path, state, urgency, "userId", "alertId", "sessionId", "createdAt")
  select "sessionId" || id, 'phone', 'waiting', URGENCY, "userId", id, "sessionId", "raisedAt"
  from "unconfirmedAlerts" join alerts on id = "alertId";
insert into deliveries (id, path, state, urgency, "userId", "alertId", "runAt", "createdAt")
  select id, 'mail', 'waiting', URGENCY, "userId", id, "mailDueAt", "raisedAt"
  from alerts where "mailDueAt" is not null;
insert into deliveries (id, path, state, urgency, "senderId", "appointmentId", "createdAt", "expiresAt")
  select id, 'mail', 'done', 0, "userId", id, 0, slot + 2592000000
  from appointments where delivery = 'sent'
`.replaceAll(
  'URGENCY',
  `case when kind = 'sos' then 3
    when kind in ('late', 'check') or about like '%"severity":"high"%' then 2
    when type in ('arrival', 'test') then 1 else 0 end`,
);

const AFTERWARDS = `
delete from jobs where kind in ('sendMail', 'mailMissedAlerts');
drop table "unconfirmedAlerts";
drop index "alertsToMail";
alter table alerts drop column "mailDueAt";
alter table appointments drop column delivery;
alter table "sosCalls" drop column outcome
`;

const DAY = 86_400_000;

async function run(db, statements) {
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}

export async function up(db) {
  await run(db, STATEMENTS);
  const jobs = await db.selectFrom('jobs').selectAll().where('kind', '=', 'sendMail').execute();
  for (const job of jobs) await db.insertInto('deliveries').values(toDelivery(job)).execute();
  for (const call of await db.selectFrom('sosCalls').selectAll().execute())
    await completeCall(db, call);
  await run(db, AFTERWARDS);
}

/** A call's place, and who was told, were only in its alerts. One under a day old is still open. */
async function completeCall(db, { id, userId, at }) {
  const alerts = await db
    .selectFrom('alerts')
    .selectAll()
    .where((eb) => eb.and({ type: 'sos', aboutUserId: userId, at }))
    .execute();
  for (const alert of alerts) {
    const about = JSON.stringify({ ...JSON.parse(alert.about), sosId: id });
    await db.updateTable('alerts').set({ about }).where('id', '=', alert.id).execute();
    await db
      .updateTable('deliveries')
      .set({ sosId: id, senderId: userId })
      .where('alertId', '=', alert.id)
      .execute();
  }
  for (const toldId of new Set(alerts.map((alert) => alert.userId)))
    await db.insertInto('sosWatchers').values({ sosId: id, userId: toldId }).execute();

  const { lat, lng } = JSON.parse(alerts[0]?.about ?? '{}');
  const places = JSON.stringify(lat == null ? [] : [{ lat, lng, accuracy: null, at }]);
  const isOpen = at + DAY > Date.now();
  await db
    .updateTable('sosCalls')
    .set({ places, state: isOpen ? 'open' : 'lapsed' })
    .where('id', '=', id)
    .execute();
  if (!isOpen) return;
  const payload = JSON.stringify({ id, userId });
  const job = { key: `lapseSos:${id}`, kind: 'lapseSos', runAt: at + DAY, payload, userId };
  await db
    .insertInto('jobs')
    .values({ ...job, failures: 0 })
    .execute();
}

function toDelivery({ key, payload, userId, runAt }) {
  const { mail, booking } = JSON.parse(payload);
  return {
    id: randomUUID(),
    path: 'mail',
    state: 'waiting',
    senderId: userId,
    runAt,
    createdAt: runAt,
    expiresAt: runAt + 400 * DAY,
    mail: JSON.stringify(mail),
    urgency: mail.subject.startsWith('SOS from') ? 3 : 0,
    appointmentId: booking ? key.replace('sendMail:', '') : null,
  };
}
