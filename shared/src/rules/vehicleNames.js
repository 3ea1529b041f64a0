/** Year, make, model and engine, as in "2019 Toyota Camry 2.5L". */
export const ymmeOf = ({ year, make, model, engine }) =>
  [year, make, model, engine].filter(Boolean).join(' ');

export const vehicleName = ({ nickname, make, model }) => nickname || `${make} ${model}`;
