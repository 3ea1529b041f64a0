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

const DECIMAL = /^(\d*|[1-9]\d{0,2}([,.'])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

/** Reads 12.5, 12,5 or 1,234.5. Gives `{value}`, or a `problem` where the text could mean two numbers. */
export function readDecimal(text) {
  const compact = text.replace(/\s/g, '');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(compact)) {
    const [whole, rest] = compact.split(/[.,]/);
    return {
      problem: `Is that ${whole}${rest}, or a little over ${whole}? Type it with no separator, or with two decimals.`,
    };
  }
  const [, whole, grouping, point, fraction = ''] = DECIMAL.exec(compact) ?? [];
  if (whole == null || !/\d/.test(compact) || (point && point === grouping))
    return { problem: 'Enter a number, like 12.5.' };
  return { value: Number(`${whole.replace(/\D/g, '')}.${fraction}`) };
}
