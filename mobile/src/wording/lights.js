export const LIGHT_COLOR_NAMES = {
  red: 'Red',
  amber: 'Amber (yellow)',
  green: 'Green',
  blue: 'Blue',
};

export const URGENCY_NAMES = { now: 'Act now', soon: 'Act soon', info: 'Good to know' };
