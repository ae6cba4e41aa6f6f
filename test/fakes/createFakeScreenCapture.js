export function createFakeScreenCapture() {
  const screenCapture = {
    isProtected: false,
    async setProtection(isEnabled) {
      screenCapture.isProtected = isEnabled;
    },
  };
  return screenCapture;
}
