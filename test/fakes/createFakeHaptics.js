export function createFakeHaptics() {
  const haptics = {
    saveFeedbackCount: 0,
    async playSaveFeedback() {
      haptics.saveFeedbackCount += 1;
    },
  };
  return haptics;
}
