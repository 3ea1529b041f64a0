import * as Haptics from 'expo-haptics';

// A phone with no motor simply stays still.
export const thump = () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(() => {});
