import { sql } from 'kysely';

export async function checkDatabase(db) {
  await sql`select 1`.execute(db);
  return { status: 'ok' };
}
