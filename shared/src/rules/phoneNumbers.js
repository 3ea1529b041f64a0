/** Only what a phone dials. Numbers copied from a contact carry invisible marks and odd dashes. */
export const dialable = (phone) => phone.replace(/[^\d+]/g, '');

/** Mobile phones take both as an emergency call, so this only picks the more familiar. */
export const emergencyNumberIn = (timeZone) =>
  /^(America|US|Canada)\/|Honolulu/.test(timeZone) ? '911' : '112';
