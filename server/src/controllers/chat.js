import { chatFilterSchema } from '@tracker/shared';
import { listMessages } from '../services/upkeep/chat.js';

export function chatController(app, { db }) {
  app.get('/chat', { schema: { querystring: chatFilterSchema } }, ({ userId, query }) =>
    listMessages(db, userId, query),
  );
}
