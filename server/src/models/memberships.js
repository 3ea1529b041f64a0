import { inChunks, rowCodec, upsertRows } from '../db/queries.js';

const { toRow, fromRow } = rowCodec({
  json: ['consent', 'lastPing', 'presence', 'cars', 'followers'],
});

/** The groups' members, oldest first, each with their name and their phone's location access. */
export async function findMembers(db, groupIds) {
  const rows = await inChunks(groupIds, (chunk) =>
    db
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .selectAll('memberships')
      .select(['users.displayName', 'users.locationAccess'])
      .where('groupId', 'in', chunk)
      .orderBy('consentAt')
      .orderBy('userId'),
  );
  return rows.map(fromRow);
}

/** Just who is in each group. */
export const findRosters = (db, groupIds) =>
  inChunks(groupIds, (chunk) =>
    db.selectFrom('memberships').select(['groupId', 'userId']).where('groupId', 'in', chunk),
  );

export const findMembershipsOf = async (db, userIds) =>
  (
    await inChunks(userIds, (chunk) =>
      db.selectFrom('memberships').selectAll().where('userId', 'in', chunk),
    )
  ).map(fromRow);

export const saveMembers = (db, members) =>
  upsertRows(
    db,
    'memberships',
    members.map(({ displayName: _name, locationAccess: _access, ...member }) => toRow(member)),
    {
      key: ['groupId', 'userId'],
      columns: ['role', 'consent', 'lastPing', 'lastSeenAt', 'presence', 'cars', 'followers'],
    },
  );

export const deleteMember = (db, { groupId, userId }) =>
  db
    .deleteFrom('memberships')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .execute();
