const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');

const STORAGE_SIZE = 'AsyncStorage_db_size_in_MB';

// Notifications are local, and the push entitlement would need a paid push profile for nothing.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

// Android's default of 6 MB is too little for weeks of trips with no signal.
const withRoomForTrips = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = mod.modResults.filter(({ key }) => key !== STORAGE_SIZE);
    mod.modResults.push({ type: 'property', key: STORAGE_SIZE, value: '100' });
    return mod;
  });

module.exports = (config) => withRoomForTrips(withoutPush(config));
