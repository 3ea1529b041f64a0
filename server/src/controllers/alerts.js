import { alertReceiptSchema } from '@tracker/shared';
import { confirmReceipt, listAlerts } from '../services/alerts.js';
import { paging } from './params.js';

export function alertsController(app, { db, transact }) {
  app.get('/alerts', { schema: { querystring: paging } }, ({ userId, query }) =>
    listAlerts(db, userId, query),
  );
  app.post('/alerts/received', { schema: { body: alertReceiptSchema } }, ({ session, body }) =>
    transact((tx) => confirmReceipt(tx, session, body.ids)),
  );
}
