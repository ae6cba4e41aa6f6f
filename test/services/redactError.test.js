import { redactError } from '../../src/services/redactError';

function createError(message, frame = 'at save (index.android.bundle:1:42)') {
  return Object.assign(new RangeError(message), { stack: `RangeError: ${message}\n    ${frame}` });
}

test.each([
  'workplace Salon Hinoki has no course',
  'workplace "hinoki" has no course',
  'サロン檜 の 田中様',
  'received 33920 on 2026-10-23',
  'invalid note: met\n    at Hinoki (tanaka.js:10:30)',
])('removes the message %j from both fields', (message) => {
  expect(redactError(createError(message))).toEqual({
    message: 'RangeError: [redacted]',
    stack: 'at save (index.android.bundle:1:42)',
  });
});

test('removes the original message from the stack after error.message changed', () => {
  const error = Object.assign(createError('met\n    at Hinoki (21:10:30)'), { message: 'changed' });

  expect(redactError(error).stack).toBe('at save (index.android.bundle:1:42)');
});

test('keeps an Expo error code', () => {
  const error = Object.assign(new Error('Hinoki.pdf'), { code: 'ERR_SHARING_FAILED' });

  expect(redactError(error).message).toBe('Error (ERR_SHARING_FAILED): [redacted]');
});

test('drops free text in error.name and error.code', () => {
  const error = Object.assign(new Error(), { name: 'Hinoki', code: 33920 });

  expect(redactError(error).message).toBe('Error: [redacted]');
});

test.each([
  [
    'at save (address at /var/Application/9F2C/Tedori.app/main.jsbundle:1:42)',
    'at save (main.jsbundle:1:42)',
  ],
  [
    'at async Store.save (http://host.invalid/index.bundle?platform=ios:7:8)',
    'at Store.save (index.bundle:7:8)',
  ],
  ['at /Users/Aoi Tanaka/store.js:3:4', 'at anonymous (store.js:3:4)'],
  ['at forEach (native)', ''],
])('reduces the frame %j to %j', (frame, expectedFrame) => {
  expect(redactError(createError('failure', frame)).stack).toBe(expectedFrame);
});

test.each([
  ['Salon Hinoki', 'Thrown value of type string'],
  [{ message: 'Salon Hinoki' }, 'Thrown value of type object'],
  [undefined, 'Thrown value of type undefined'],
])('reports only the type of the thrown value %j', (value, message) => {
  expect(redactError(value)).toEqual({ message, stack: '' });
});
