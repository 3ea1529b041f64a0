import { contactChangeSchema, newContactSchema, sosSchema } from '@tracker/shared';
import {
  changeContact,
  createContact,
  listContacts,
  readContact,
  removeContact,
} from '../services/alerts/contacts.js';
import { raiseSos } from '../services/alerts/sos.js';
import { wholeList } from './params.js';
import { serveResource } from './resource.js';

export function sosController(app, context) {
  app.post('/sos', { schema: { body: sosSchema } }, ({ userId, body }) =>
    context.transact((tx) => raiseSos(tx, userId, body, context)),
  );

  serveResource(app, context, '/contacts', {
    schemas: { create: newContactSchema, change: contactChangeSchema },
    list: (db, userId) => wholeList(listContacts(db, userId)),
    read: readContact,
    create: createContact,
    change: changeContact,
    remove: removeContact,
  });
}
