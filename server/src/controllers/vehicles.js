import { newVehicleSchema, pairingSchema, vehicleChangeSchema } from '@tracker/shared';
import { readVehicle } from '../services/vehicleAccess.js';
import {
  changeVehicle,
  createVehicle,
  listVehicles,
  pairDevice,
  removeVehicle,
  unpairDevice,
} from '../services/vehicles.js';
import { vehicleView } from '../views/vehicles.js';
import { ids, wholeList } from './params.js';

export function vehiclesController(app, { db, transact }) {
  const one = (body) => ({ schema: { params: ids('id'), ...(body && { body }) } });
  const write =
    (service) =>
    ({ userId, params, body }) =>
      transact((tx) => service(tx, userId, params.id, body));

  app.get('/vehicles', ({ userId }) => wholeList(listVehicles(db, userId)));
  app.post('/vehicles', { schema: { body: newVehicleSchema } }, ({ userId, body }) =>
    transact((tx) => createVehicle(tx, userId, body)),
  );
  app.get('/vehicles/:id', one(), async ({ userId, params }) =>
    vehicleView(await readVehicle(db, userId, params.id)),
  );
  app.patch('/vehicles/:id', one(vehicleChangeSchema), write(changeVehicle));
  app.delete('/vehicles/:id', one(), write(removeVehicle));
  app.put('/vehicles/:id/device', one(pairingSchema), write(pairDevice));
  app.delete('/vehicles/:id/device', one(), write(unpairDevice));
}
