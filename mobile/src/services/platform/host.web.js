export const defaultServerUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;

export const worksInBackground = false;

export const openSystemSettings = null;

export async function takeLaunchLink() {
  const { href, pathname } = window.location;
  window.history.replaceState(null, '', pathname);
  return href;
}
