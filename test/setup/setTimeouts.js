import { configure } from '@testing-library/react-native';

// With an empty cache, the first render in a file also transpiles React Native's lazy modules.
jest.setTimeout(120_000);
configure({ asyncUtilTimeout: 10_000 });
