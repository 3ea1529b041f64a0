import { newZoneSchema, zoneChangeSchema } from '@tracker/shared';
import {
  changeZone,
  createZone,
  listZoneEvents,
  listZones,
  readZone,
  removeZone,
} from '../services/arrivals/zones.js';
import { ids, paging, wholeList } from './params.js';

export function zonesController(app, { db, transact }) {
  const group = ids('groupId');
  const zone = ids('groupId', 'zoneId');

  app.get('/groups/:groupId/zones', { schema: { params: group } }, ({ userId, params }) =>
    wholeList(listZones(db, userId, params.groupId)),
  );
  app.post(
    '/groups/:groupId/zones',
    { schema: { params: group, body: newZoneSchema } },
    ({ userId, params, body }) => transact((tx) => createZone(tx, userId, params.groupId, body)),
  );
  app.get('/groups/:groupId/zones/:zoneId', { schema: { params: zone } }, ({ userId, params }) =>
    readZone(db, userId, params),
  );
  app.patch(
    '/groups/:groupId/zones/:zoneId',
    { schema: { params: zone, body: zoneChangeSchema } },
    ({ userId, params, body }) => transact((tx) => changeZone(tx, userId, params, body)),
  );
  app.delete('/groups/:groupId/zones/:zoneId', { schema: { params: zone } }, ({ userId, params }) =>
    transact((tx) => removeZone(tx, userId, params)),
  );
  app.get(
    '/groups/:groupId/events',
    { schema: { params: group, querystring: paging } },
    ({ userId, params, query }) => listZoneEvents(db, userId, params.groupId, query),
  );
}
