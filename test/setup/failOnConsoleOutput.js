import { format } from 'node:util';

// Messages are collected, not thrown, because the code under test could catch the exception.
// A test that expects output replaces the method with jest.spyOn and asserts on the spy.
const messages = [];

for (const methodName of ['warn', 'error']) {
  console[methodName] = (...args) => {
    messages.push(`console.${methodName}: ${format(...args)}`);
  };
}

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${messages.splice(0).join('\n\n')}`);
  }
});
