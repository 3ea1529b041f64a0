/** The browser's Back goes to `goBack`, and leaves the app only once that gives false. */
export function onBrowserBack(goBack) {
  const hold = () => window.history.pushState({ isHeld: true }, '');
  const hear = () => (goBack() ? hold() : window.history.back());
  if (!window.history.state?.isHeld) hold();
  window.addEventListener('popstate', hear);
  return () => window.removeEventListener('popstate', hear);
}

/** Has the browser ask before a reload or a close, until the function that it gives is called. */
export function askBeforeClosing() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
