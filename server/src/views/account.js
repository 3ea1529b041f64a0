import { ALERT_TYPES, toIso } from '@tracker/shared';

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
  Object.fromEntries(ALERT_TYPES.map((type) => [type, notifications[type] ?? true]));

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
