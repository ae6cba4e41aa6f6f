import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const hapticsService = {
  /** Never rejects: a haptics failure must not turn a completed save into an error. */
  playSaveFeedback: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
};
