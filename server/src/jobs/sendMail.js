import { noteDelivery } from '../services/upkeep/shopBookings.js';

/** Sends a queued mail. A mail server that is down only delays it, since a failed job is run again. */
export async function sendMail({ mailer, transact }, { mail, booking }) {
  const isSent = await mailer.send(mail).then(
    () => true,
    (error) => (isUnknownAddress(error) ? false : Promise.reject(error)),
  );
  if (booking) await transact((tx) => noteDelivery(tx, booking, isSent && mailer.isReal));
}

const isUnknownAddress = ({ command, responseCode, response }) =>
  command === 'RCPT TO' && responseCode >= 500 && !/ 5\.7\.\d/.test(response);
