/** Opens a screen in another tab, with that tab's first screen still behind it. */
export const openIn = (navigation, tab, screen, params) =>
  navigation.navigate(`${tab}Tab`, { screen, params, initial: screen === tab, pop: true });

/** Opens the screen that an alert is about. */
export function openAlert(navigation, { type, vehicleId, groupId, userId }) {
  if (vehicleId) openIn(navigation, 'Garage', 'VehicleDetail', { id: vehicleId });
  else if (groupId) openIn(navigation, 'Groups', 'GroupMap', { groupId, userId });
  else if (type === 'trip') openIn(navigation, 'Trips', 'Trips');
  else openIn(navigation, 'Settings', 'AlertDelivery');
}
