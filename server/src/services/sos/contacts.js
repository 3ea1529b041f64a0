import { randomUUID } from 'node:crypto';
import { LIMITS } from '@tracker/shared';
import {
  deleteContact,
  findContact,
  findContactsOf,
  insertContact,
  updateContact,
} from '../../models/contacts.js';
import { deleteDeliveriesTo, findOutcomes } from '../../models/deliveries.js';
import { lockUser } from '../../models/users.js';
import { invalid, notFound, repeatOf } from '../../refusals.js';
import { mailView } from '../../views/deliveries.js';

/** Each with `lastMail`: what became of the newest mail to them. */
async function viewContacts(db, contacts) {
  const outcomesOf = await findOutcomes(
    db,
    'contactId',
    contacts.map(({ id }) => id),
  );
  return contacts.map(({ createdAt: _order, ...contact }) => ({
    ...contact,
    lastMail: mailView(outcomesOf(contact.id)),
  }));
}

export const listContacts = async (db, userId) =>
  viewContacts(db, await findContactsOf(db, userId));

export async function readContact(db, userId, id) {
  const contact = await findContact(db, id);
  if (contact?.userId !== userId) throw notFound('contact');
  return (await viewContacts(db, [contact]))[0];
}

// Every phone of theirs keeps the list, to text it with no signal.
const announce = (tx, userId) => tx.publish([userId], 'contact.changed', {});

export async function createContact(tx, userId, { id = randomUUID(), ...given }) {
  await lockUser(tx.db, userId);
  const existing = repeatOf(await findContact(tx.db, id), { userId });
  if (!existing) {
    if ((await findContactsOf(tx.db, userId)).length >= LIMITS.contactsPerUser)
      throw invalid(`You can have at most ${LIMITS.contactsPerUser} emergency contacts.`);
    await insertContact(tx.db, { ...given, id, userId, createdAt: tx.now });
    announce(tx, userId);
  }
  return readContact(tx.db, userId, id);
}

export async function changeContact(tx, userId, id, changes) {
  const { email } = await readContact(tx.db, userId, id);
  await updateContact(tx.db, id, changes);
  if (changes.email !== undefined && changes.email !== email) await deleteDeliveriesTo(tx.db, id);
  announce(tx, userId);
  return readContact(tx.db, userId, id);
}

export async function removeContact(tx, userId, id) {
  await readContact(tx.db, userId, id);
  await deleteContact(tx.db, id);
  announce(tx, userId);
}
