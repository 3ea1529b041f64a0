// A phone's Back button reaches the navigator by itself, and nothing can hold an app open.
export const onBrowserBack = () => undefined;
export const askBeforeClosing = () => undefined;
