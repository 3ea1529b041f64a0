/** What became of the newest mail among these deliveries, if there is one. */
export function mailView(deliveries) {
  const newest = deliveries.findLast(({ path }) => path === 'mail');
  return newest ? { state: newest.state, problem: newest.problem } : null;
}

function summarize({ shown, mail }) {
  if (shown > 0) return 'shown';
  if (mail?.state === 'done') return 'mailed';
  return mail?.state === 'failed' ? 'undelivered' : 'waiting';
}

/** What became of one message to one person, on all its paths. */
export function deliveryView(deliveries) {
  const phones = deliveries.filter(({ path }) => path === 'phone');
  const count = (wanted) => phones.filter(({ state }) => state === wanted).length;
  const paths = {
    phones: phones.length,
    shown: count('done'),
    muted: count('muted'),
    mail: mailView(deliveries),
  };
  return { outcome: summarize(paths), ...paths };
}
