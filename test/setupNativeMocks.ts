import { cleanup, configure } from '@testing-library/react-native/pure';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// A phone has no Buffer. Where it exists, this library takes Expo's UTF-8-only TextDecoder for Node's.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  Object.assign(globalThis, { Buffer: undefined });
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Object.assign(globalThis, { Buffer });
  return library;
});

configure({ asyncUtilTimeout: 20_000 });

// The library's own hook yields to the event loop before it unmounts, so a pending timer of a list
// or an overlay would update state outside act(). This hook is registered first and unmounts at once.
afterEach(cleanup);
