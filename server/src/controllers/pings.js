import { pingSchema } from '@tracker/shared';
import { createBatcher } from '../db/batcher.js';
import { oneOrMany, receiveBatch } from '../http/validation.js';
import { receivePings } from '../services/positions/receivePings.js';

export function pingsController(app, { batches }) {
  const receive = createBatcher(batches, receivePings);
  app.post('/pings', { config: oneOrMany(pingSchema) }, ({ session, body }) =>
    receiveBatch(body, pingSchema, (items) => receive({ session, items })),
  );
}
