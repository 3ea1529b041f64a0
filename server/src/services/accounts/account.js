import { findGroupsOf } from '../../models/groups.js';
import { findMembers } from '../../models/memberships.js';
import { lockUser, saveUser } from '../../models/users.js';
import { notificationsView, userView } from '../../views/account.js';
import { announceGroupChange } from '../family/groupAccess.js';

export { findUser as readUser } from '../../models/users.js';

export async function changeAccount(tx, userId, changes) {
  const user = { ...(await lockUser(tx.db, userId)), ...changes };
  await saveUser(tx.db, user);
  if (changes.displayName || changes.locationAccess) {
    for (const group of await findGroupsOf(tx.db, userId)) {
      announceGroupChange(tx, { group, members: await findMembers(tx.db, [group.id]) });
    }
  }
  return userView(user);
}

export async function changeNotifications(tx, userId, changes) {
  const user = await lockUser(tx.db, userId);
  user.notifications = { ...user.notifications, ...changes };
  await saveUser(tx.db, user);
  return notificationsView(user);
}
