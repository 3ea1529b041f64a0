// Only `prepare` is ever called on a driver that is not ready.
export const bleDriver = { prepare: async () => 'unsupported' };
