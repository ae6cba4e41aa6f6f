export const clockService = {
  getNow: () => new Date(),
};
