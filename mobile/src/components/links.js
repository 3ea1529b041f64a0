/** Opens a screen in another tab, with that tab's first screen still behind it. */
export const openIn = (navigation, tab, screen, params) =>
  navigation.navigate(`${tab}Tab`, { screen, params, initial: screen === tab, pop: true });

/** Opens the screen that an alert is about. */
export function openAlert(navigation, { id, type, vehicleId, groupId, userId }) {
  if (type === 'sos') openIn(navigation, 'Groups', 'SosAlert', { id });
  else if (type === 'reminder') openIn(navigation, 'Garage', 'Reminders');
  else if (type === 'appointment') openIn(navigation, 'Garage', 'Appointments');
  else if (vehicleId) openIn(navigation, 'Garage', 'VehicleDetail', { id: vehicleId });
  else if (groupId) openIn(navigation, 'Groups', 'GroupMap', { groupId, userId });
  else if (type === 'trip') openIn(navigation, 'Trips', 'Trips');
  else openIn(navigation, 'Settings', 'AlertDelivery');
}
