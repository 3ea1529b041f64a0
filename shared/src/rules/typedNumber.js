const UNGROUPED = /^\d+$/;
const GROUPED = /^[1-9]\d{0,2}([,.'])\d{3}(\1\d{3})*$/;

/**
 * Reads a whole number as people type one: 81234, 81,234, 81.234 or 81 234.
 * Anything else, such as 81,23, gives null.
 */
export function readWholeNumber(text) {
  const compact = text.replace(/\s/g, '');
  return UNGROUPED.test(compact) || GROUPED.test(compact)
    ? Number(compact.replace(/\D/g, ''))
    : null;
}
