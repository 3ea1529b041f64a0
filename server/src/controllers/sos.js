import {
  contactChangeSchema,
  newContactSchema,
  sosChangeSchema,
  sosEndSchema,
  sosSchema,
} from '@tracker/shared';
import {
  changeContact,
  createContact,
  listContacts,
  readContact,
  removeContact,
} from '../services/sos/contacts.js';
import { endSos } from '../services/sos/ending.js';
import { answerSos, updateSos } from '../services/sos/following.js';
import { raiseSos } from '../services/sos/raising.js';
import { listOpenSos, readSos } from '../services/sos/reading.js';
import { ids, wholeList } from './params.js';
import { serveResource } from './resource.js';

export function sosController(app, context) {
  const { db, transact } = context;
  const params = ids('id');
  const onCall =
    (service) =>
    ({ session, params: { id }, body }) =>
      transact((tx) => service(tx, session, id, body));

  app.post('/sos', { schema: { body: sosSchema } }, ({ session, body }) =>
    transact((tx) => raiseSos(tx, session, body)),
  );
  app.get('/sos', ({ session }) => wholeList(listOpenSos(db, session)));
  app.get('/sos/:id', { schema: { params } }, ({ session, params: { id } }) =>
    readSos(db, session, id),
  );
  app.patch('/sos/:id', { schema: { params, body: sosChangeSchema } }, onCall(updateSos));
  app.post('/sos/:id/answer', { schema: { params } }, onCall(answerSos));
  app.post('/sos/:id/end', { schema: { params, body: sosEndSchema } }, onCall(endSos));

  serveResource(app, context, '/contacts', {
    schemas: { create: newContactSchema, change: contactChangeSchema },
    list: (reader, userId) => wholeList(listContacts(reader, userId)),
    read: readContact,
    create: createContact,
    change: changeContact,
    remove: removeContact,
  });
}
