// RFC 3463: no such mailbox, no such domain, bad syntax, moved away, and a domain that takes no mail.
const UNKNOWN_ADDRESS_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10'];
// Many servers give no such status, and answer 550 for their own troubles too.
const UNKNOWN_ADDRESS_WORDS =
  /(no such|unknown|invalid) (user|mailbox|recipient)|(user|mailbox|recipient|account)( is)? (unknown|not found|does not exist|doesn't exist)/i;

function problemOf({ code, command, responseCode, response = '' }, status) {
  const isUnknownAddress =
    command === 'RCPT TO' &&
    responseCode >= 500 &&
    !/sender|relay/i.test(response) &&
    (status ? UNKNOWN_ADDRESS_STATUSES.includes(status) : UNKNOWN_ADDRESS_WORDS.test(response));
  if (isUnknownAddress) return 'unknownAddress';
  if (code === 'EAUTH') return 'wrongPassword';
  if (code === 'ETLS' || command === 'STARTTLS') return 'insecure';
  return responseCode ? 'refused' : 'unreachable';
}

/**
 * Why a mail did not go, in a form that is fit for a log. The server's own words are left out,
 * since they can quote the mail.
 */
export function readFailure(error) {
  const status = /^\d{3}[ -]#?([45]\.\d{1,3}\.\d{1,3})\b/.exec(error.response)?.[1];
  const { code, command, responseCode } = error;
  return { problem: problemOf(error, status), code, command, responseCode, status };
}
