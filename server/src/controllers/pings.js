import { pingSchema } from '@tracker/shared';
import { createBatcher } from '../db/batcher.js';
import { receiveBatch } from '../http/validation.js';
import { receivePings } from '../services/pings.js';

export function pingsController(app, { transact }) {
  const receive = createBatcher(transact, receivePings);
  app.post('/pings', ({ session, body }) =>
    receiveBatch(body, pingSchema, (items) => receive({ session, items })),
  );
}
