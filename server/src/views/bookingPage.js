import escape from 'escape-html';
import { bookingFacts } from './appointments.js';

const STYLE = `
:root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif; }
main { max-width: 30rem; margin: 2rem auto; padding: 0 1rem; overflow-wrap: anywhere; }
h1 { font-size: 1.5rem; line-height: 1.25; }
dt { font-size: .85rem; opacity: .75; }
dd { margin: 0 0 .75rem; white-space: pre-wrap; }
form { display: flex; gap: .75rem; }
button { flex: 1; min-height: 3rem; font: inherit; color: inherit; background: none; border: 1px solid; border-radius: 1.5rem; }
button[value=confirmed] { color: #fff; background: #1565c0; border: none; }`;

const STATUSES = {
  confirmed: 'You confirmed this appointment, and the customer has been told.',
  declined: 'You declined this request, and the customer has been told.',
  cancelled: 'The customer cancelled this request.',
  requested: 'The time that was asked for has passed.',
};

const FORM = `<form method="post">
<button name="answer" value="confirmed">Confirm</button>
<button name="answer" value="declined">Decline</button>
</form>`;

const page = (title, content) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escape(title)}</title>
<style>${STYLE}</style>
<main><h1>${escape(title)}</h1>${content}</main>
</html>`;

export function bookingPage(booking) {
  if (!booking)
    return page(
      'This link is no longer in use',
      '<p>The request was changed or withdrawn. Look for a newer e-mail.</p>',
    );

  const facts = bookingFacts(booking).map(
    ([label, value]) => `<dt>${label}</dt><dd>${escape(value)}</dd>`,
  );
  const ending = booking.isOpen
    ? FORM
    : `<p role="status"><strong>${STATUSES[booking.appointment.state]}</strong></p>`;
  return page(
    `Appointment request for ${booking.shop.name}`,
    `<dl>${facts.join('')}</dl>${ending}<p>To suggest another time, reply to the e-mail.</p>`,
  );
}
