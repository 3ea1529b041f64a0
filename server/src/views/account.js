import { ALERT_SWITCHES, toIso } from '@tracker/shared';

export const userView = ({
  id,
  email,
  displayName,
  units,
  timeZone,
  locationAccess,
  createdAt,
}) => ({ id, email, displayName, units, timeZone, locationAccess, createdAt: toIso(createdAt) });

export const notificationsView = ({ notifications }) =>
  Object.fromEntries(ALERT_SWITCHES.map((name) => [name, notifications[name] ?? true]));

export const alertView = ({ id, type, kind, title, body, about, at, raisedAt, readAt }) => ({
  id,
  type,
  kind,
  title,
  body,
  at: toIso(at),
  raisedAt: toIso(raisedAt),
  isRead: readAt != null,
  ...about,
});
