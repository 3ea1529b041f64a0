// SQLite's, the network's and PostgreSQL's ways of saying that the database is out of service.
const CODE =
  /^(SQLITE_(FULL|BUSY|IOERR|CANTOPEN|READONLY)|E(CONN|PIPE|TIMEDOUT|NOTFOUND|HOSTUNREACH|NETUNREACH|AI_AGAIN|NOENT|NOSPC|IO$)|08|25006|53|57P|58)/;
const MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error|Client was closed)/;

export const isOutage = ({ code, message }) => CODE.test(code) || MESSAGE.test(message);

/** For the `catch` of a write that can wait. */
export function ignoreOutage(error) {
  if (!isOutage(error)) throw error;
}

export const isDeadlock = ({ code }) => code === '40P01';
