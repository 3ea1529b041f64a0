const NAMES = ['setTimeout', 'setInterval', 'clearTimeout', 'clearInterval'];

/**
 * The app's timers. While `isPaused()` none fires, as on Android between background tasks, and
 * those that fell due wait for `resume`. `end` stops the app's intervals, as the end of its process does.
 */
export function fakeTimers(isPhonePaused) {
  let hasEnded = false;
  const isPaused = () => !hasEnded && isPhonePaused();
  const real = Object.fromEntries(NAMES.map((name) => [name, global[name]]));
  const intervals = new Set();
  const overdue = new Map();

  const pausable =
    (name) =>
    (callback, ms, ...args) => {
      const fire = () => callback(...args);
      const timer = real[name](() => (isPaused() ? overdue.set(timer, fire) : fire()), ms);
      if (name === 'setInterval') intervals.add(timer);
      return timer;
    };
  function clear(timer) {
    overdue.delete(timer);
    real.clearTimeout(timer);
  }
  Object.assign(global, {
    setTimeout: pausable('setTimeout'),
    setInterval: pausable('setInterval'),
    clearTimeout: clear,
    clearInterval: clear,
  });

  function resume() {
    for (const [timer, fire] of overdue) if (!isPaused() && overdue.delete(timer)) fire();
  }

  return {
    resume,
    end() {
      intervals.forEach(clear);
      Object.assign(global, real);
      // A test's mail server shares these timers, and must not be left waiting.
      hasEnded = true;
      resume();
    },
  };
}
