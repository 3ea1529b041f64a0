export default { configure: () => {}, addEventListener: () => () => {} };
