// In a browser, alerts show inside the page, and only while its tab is visible.
export const systemNotifications = {
  showsAllThatWait: false,
  access: async () => 'unsupported',
  ask: async () => 'unsupported',
  silencers: async () => null,
  mutedChannels: async () => [],
  retract: async () => {},
  show: async () => false,
  onTap: () => () => {},
  withdraw: async () => {},
  clear: async () => {},
};
