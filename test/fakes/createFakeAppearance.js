export function createFakeAppearance() {
  const appearance = {
    theme: 'system',
    setTheme(theme) {
      appearance.theme = theme;
    },
  };
  return appearance;
}
