// The web build sends no crash reports. Faults show in the browser's own console.
export function startCrashReports() {}

export const reportCrash = (error) => window.reportError(error);
