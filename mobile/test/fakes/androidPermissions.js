import { phone } from './phone';

export function fakeAndroidPermissions({ PermissionsAndroid, Platform }) {
  if (Platform.OS !== 'android') return;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  PermissionsAndroid.check = async () => !phone().bluetooth.isDenied;
  PermissionsAndroid.requestMultiple = async (asked) => (phone().bluetooth.asked = asked);
}
