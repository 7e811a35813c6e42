import { loadFontBytes } from '../fonts';

jest.mock('@theme/fonts', () => ({
  fontFamilies: { regular: 'Regular', bold: 'Bold' },
  FONT_ASSETS: { Regular: 400, Bold: 700 },
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (moduleId: number) => ({
      downloadAsync: async () => ({ uri: 'resource', localUri: `file:///cache/${moduleId}.ttf` }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ bytes: async () => new TextEncoder().encode(uri) })),
}));

it.each([
  ['regular', 'file:///cache/400.ttf'],
  ['bold', 'file:///cache/700.ttf'],
] as const)('loadFontBytes reads the local copy of the %s font', async (weight, expectedUri) => {
  expect(new TextDecoder().decode(await loadFontBytes(weight))).toBe(expectedUri);
});
