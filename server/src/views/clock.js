/** Spells instants in a user's time zone: "17:45", or "Tue, Jan 5, 17:45" on another day than `now`. */
export function clockFor(user, now) {
  const timeZone = user.timeZone ?? 'UTC';
  const day = (at) =>
    new Date(at).toLocaleDateString('en-US', {
      timeZone,
      weekday: 'short',
      month: 'short',
      day: 'numeric',
    });
  return (at) => {
    const time = new Date(at).toLocaleTimeString('en-US', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    return `${day(at) === day(now) ? '' : `${day(at)}, `}${time}${user.timeZone ? '' : ' UTC'}`;
  };
}
