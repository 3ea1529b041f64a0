import formBody from '@fastify/formbody';
import * as z from 'zod';
import { limitAddresses } from '../http/protection.js';
import { answerBooking, readBooking } from '../services/upkeep/shopBookings.js';
import { bookingPage } from '../views/bookingPage.js';

const answerSchema = z.object({
  answer: z.enum(['confirmed', 'declined'], 'Press Confirm or Decline.'),
});

/** The shop needs no account: the link is its key. Mail scanners open links, so only a POST answers. */
export async function bookingPageController(app, { db, transact }) {
  await app.register(formBody, { bodyLimit: 1024 });
  limitAddresses(app);
  const show = (reply, booking) =>
    reply
      .code(booking ? 200 : 404)
      .header('cache-control', 'no-store')
      .type('text/html; charset=utf-8')
      .send(bookingPage(booking));

  app.get('/booking/:token', async ({ params }, reply) =>
    show(reply, await readBooking(db, params.token)),
  );
  app.post('/booking/:token', { schema: { body: answerSchema } }, async ({ params, body }, reply) =>
    show(reply, await transact((tx) => answerBooking(tx, params.token, body.answer))),
  );
}
