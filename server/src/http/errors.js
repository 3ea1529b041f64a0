import { invalid, Refusal, tooLarge } from '../refusals.js';

// SQLite's, the network's and PostgreSQL's ways of saying that the database is out of service.
const OUTAGE_CODE =
  /^(SQLITE_(FULL|BUSY|IOERR|CANTOPEN|READONLY)|E(CONN|PIPE|TIMEDOUT|NOTFOUND|HOSTUNREACH|NOENT)|08|53|57P|40P01)/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

function toRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    return tooLarge(
      `That is too large to send. The limit is ${request.routeOptions.bodyLimit / 1024 / 1024} MB.`,
    );
  }
  if (error.statusCode === 415)
    return invalid('Send JSON, with the header Content-Type: application/json.');
  if (error.statusCode === 400) return invalid('The request is not valid JSON.');
  if (error.statusCode < 500)
    return new Refusal(error.statusCode, 'That request cannot be served.');

  return refusalFor(error, request.log, `${request.method} ${request.routeOptions.url}`);
}

/** What to tell a caller whose work threw. Only a fault of ours is logged. */
export function refusalFor(error, log, route) {
  if (error instanceof Refusal) return error;
  log.error({ err: error, route }, 'A request failed');
  return OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message)
    ? new Refusal(503, 'The server cannot use its database right now. Try again shortly.')
    : new Refusal(500, 'Something went wrong on the server. Try again.');
}

export function answerErrors(app) {
  app.setErrorHandler((error, request, reply) => {
    const { status, message, fields } = toRefusal(error, request);
    reply.code(status).send({ message, fields });
  });
  app.setNotFoundHandler((request, reply) =>
    reply.code(404).send({ message: 'There is nothing at that address.' }),
  );
}
