import { format } from 'node:util';

// react-native-draggable-flatlist calls InteractionManager when its data changes.
const IGNORED_MESSAGE_PATTERN = /^InteractionManager has been deprecated/;

// Messages are collected, not thrown, because the code under test could catch the exception.
// A test that expects output replaces the method with jest.spyOn and asserts on the spy.
const messages = [];

for (const methodName of ['warn', 'error']) {
  console[methodName] = (...args) => {
    const message = format(...args);
    if (!IGNORED_MESSAGE_PATTERN.test(message)) messages.push(`console.${methodName}: ${message}`);
  };
}

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${messages.splice(0).join('\n\n')}`);
  }
});
