import { memberName, toIso } from '@tracker/shared';
import { deliveryView, mailView } from './deliveries.js';

export function sosView({ call, audience, watchers, nameOf, closer, mayEnd, isFromThisPhone }) {
  const newest = call.places.at(-1);
  return {
    id: call.id,
    userId: call.userId,
    displayName: audience.name,
    phone: audience.sender.phone,
    at: toIso(call.at),
    state: call.state,
    endedAt: toIso(call.endedAt),
    endedBy: closer ? { userId: closer.id, displayName: memberName(closer) } : null,
    lat: newest?.lat ?? null,
    lng: newest?.lng ?? null,
    locatedAt: toIso(newest?.at),
    places: call.places.map((place) => ({ ...place, at: toIso(place.at), name: nameOf(place) })),
    sharingUntil: toIso(call.sharingUntil),
    answers: watchers
      .filter(({ answeredAt }) => answeredAt != null)
      .map((watcher) => ({
        userId: watcher.userId,
        displayName: memberName(watcher),
        at: toIso(watcher.answeredAt),
      })),
    mayEnd,
    isFromThisPhone,
  };
}

/** For the sender: what became of it, person by person. `delivery` and `mail` are null where nothing went. */
export function sosReportView({ watchers, members, contacts, deliveries }) {
  const toMember = ({ id }) => deliveries.filter(({ userId }) => userId === id);
  // People with one address between them get one mail.
  const mailTo = (email) =>
    mailView([
      ...members.filter((member) => member.email === email).flatMap(toMember),
      ...deliveries.filter(({ contactId }) =>
        contacts.some((each) => each.id === contactId && each.email === email),
      ),
    ]);
  const mailed = contacts.map(({ id, name, email }) => ({
    id,
    name,
    mail: email ? mailTo(email) : null,
  }));
  return {
    members: members.map((member) => ({
      userId: member.id,
      displayName: memberName(member),
      delivery: watchers.some(({ userId }) => userId === member.id)
        ? deliveryView(toMember(member))
        : null,
    })),
    contacts: mailed,
    alertedCount: watchers.length,
    mailedContactIds: mailed
      .filter(({ mail }) => mail && mail.state !== 'failed')
      .map(({ id }) => id),
  };
}
