import { nativeCalls, phone } from './phone';

export const ImpactFeedbackStyle = { Heavy: 'heavy' };
export const { impactAsync } = nativeCalls({ impactAsync: () => phone().thumps++ });
