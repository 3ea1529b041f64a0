const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };
// A browser reports only changes, but the ping rules also need to hear that nothing has changed.
const REPEAT_MS = 5000;
const PERMISSION_DENIED = 1;

const toFix = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  at: Date.now(),
  accuracy: coords.accuracy,
  speed: coords.speed,
});

const locate = (options) =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options),
  );

// Some browsers grant one visit, and go on reporting "prompt".
let wasGranted = false;
let stopWatching = null;

async function access() {
  // Browsers give a position only to HTTPS pages, and to those on the same machine.
  if (!window.isSecureContext) return { level: 'off', canAsk: false, needsHttps: true };
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  const isGranted = state === 'granted' || (state === 'prompt' && wasGranted);
  return isGranted
    ? { level: 'always', canAsk: false }
    : { level: 'off', canAsk: state === 'prompt' };
}

function watch(onFixes) {
  let last = null;
  const report = (position) => onFixes([(last = toFix(position))]);
  const watchId = navigator.geolocation.watchPosition(report, () => (last = null), OPTIONS);
  const timer = setInterval(() => {
    // A hidden page gets no positions, so there its silence does not mean standing still.
    if (document.hidden || last?.speed > 1) last = null;
    if (last && Date.now() - last.at >= REPEAT_MS) onFixes([{ ...last, at: Date.now() }]);
  }, REPEAT_MS);
  return () => {
    navigator.geolocation.clearWatch(watchId);
    clearInterval(timer);
  };
}

export const locationSource = {
  access,

  async ask() {
    wasGranted = await locate({ maximumAge: Infinity, timeout: 0 }).then(
      () => true,
      (error) => error.code !== PERMISSION_DENIED,
    );
    return access();
  },

  async run(mode, onFixes) {
    stopWatching?.();
    stopWatching = mode === 'off' ? null : watch(onFixes);
    return true;
  },

  currentFix: async () => toFix(await locate({ ...OPTIONS, maximumAge: 10_000, timeout: 15_000 })),

  lastKnownFix: async () => null,
  batteryLevel: async () => (await navigator.getBattery?.())?.level ?? null,
};
