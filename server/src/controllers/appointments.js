import {
  appointmentChangeSchema,
  nearbySchema,
  newAppointmentSchema,
  upkeepFilterSchema,
} from '@tracker/shared';
import {
  changeAppointment,
  createAppointment,
  listAppointments,
  readAppointment,
  removeAppointment,
} from '../services/upkeep/appointments.js';
import { listNearbyShops } from '../services/upkeep/shops.js';
import { serveResource } from './resource.js';

export function appointmentsController(app, context) {
  app.get('/shops', { schema: { querystring: nearbySchema } }, ({ query }) =>
    listNearbyShops(context.db, query),
  );

  serveResource(app, context, '/appointments', {
    schemas: {
      filter: upkeepFilterSchema,
      create: newAppointmentSchema,
      change: appointmentChangeSchema,
    },
    list: listAppointments,
    read: readAppointment,
    create: createAppointment,
    change: changeAppointment,
    remove: removeAppointment,
  });
}
