import { accountChangeSchema, notificationsSchema } from '@tracker/shared';
import { changeAccount, changeNotifications, readUser } from '../services/accounts/account.js';
import { removeAccount } from '../services/accounts/accountRemoval.js';
import { endSession } from '../services/accounts/sessions.js';
import { notificationsView, userView } from '../views/account.js';

export function accountController(app, { db, transact }) {
  app.post('/auth/sign-out', ({ session }) => transact((tx) => endSession(tx, session)));

  app.get('/account', async ({ userId }) => userView(await readUser(db, userId)));
  app.patch('/account', { schema: { body: accountChangeSchema } }, ({ userId, body }) =>
    transact((tx) => changeAccount(tx, userId, body)),
  );

  app.delete('/account', ({ userId }) => removeAccount({ db, transact }, userId));
  app.get('/account/notifications', async ({ userId }) =>
    notificationsView(await readUser(db, userId)),
  );
  app.put('/account/notifications', { schema: { body: notificationsSchema } }, ({ userId, body }) =>
    transact((tx) => changeNotifications(tx, userId, body)),
  );
}
