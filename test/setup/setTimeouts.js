// With an empty cache, the first render in a file also transpiles React Native's lazy modules.
jest.setTimeout(120_000);
