import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// Each test file leaves a copy of React Native as garbage, and V8 lets gigabytes of it accumulate.
// Freeing such a heap can exceed the 500 ms that Jest gives a worker to exit, which it reports as a leak.
afterAll(() => {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
});
