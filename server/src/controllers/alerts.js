import { alertIdsSchema } from '@tracker/shared';
import {
  confirmReceipt,
  listAlerts,
  markRead,
  raiseTestAlert,
  unconfirmedAlerts,
} from '../services/alerts/alerts.js';
import { limitAttempts } from '../services/accounts/attempts.js';
import { paging, wholeList } from './params.js';

export function alertsController(app, { db, transact }) {
  const withIds = { schema: { body: alertIdsSchema } };

  app.get('/alerts', { schema: { querystring: paging } }, ({ userId, query }) =>
    listAlerts(db, userId, query),
  );
  app.get('/alerts/unconfirmed', async ({ session }) =>
    wholeList((await unconfirmedAlerts(db, [session.id]))(session.id)),
  );
  app.post('/alerts/received', withIds, ({ session, body }) =>
    transact((tx) => confirmReceipt(tx, session, body.ids)),
  );
  app.post('/alerts/read', withIds, ({ userId, body }) =>
    transact((tx) => markRead(tx, userId, body.ids)),
  );
  app.post('/alerts/test', async ({ userId }) => {
    await limitAttempts(db, 'testAlert', userId);
    await transact((tx) => raiseTestAlert(tx, userId));
  });
}
