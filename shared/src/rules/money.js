/** Whole amounts show no cents: $280, but $64.50. */
export const formatDollars = (amount) =>
  `$${amount.toLocaleString('en-US', { minimumFractionDigits: Number.isInteger(amount) ? 0 : 2, maximumFractionDigits: 2 })}`;

export const formatCostRange = (low, high) =>
  low === high ? formatDollars(low) : `${formatDollars(low)}–${formatDollars(high)}`;

export const formatTotalCost = ({ partsCostLow, partsCostHigh, laborCostLow, laborCostHigh }) =>
  formatCostRange(partsCostLow + laborCostLow, partsCostHigh + laborCostHigh);
