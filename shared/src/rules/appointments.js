export const LIVE_APPOINTMENT_STATES = ['requested', 'confirmed'];

export const isStillToHappen = ({ state, slot }, now) =>
  LIVE_APPOINTMENT_STATES.includes(state) && new Date(slot) > now;
