import { readFile } from 'node:fs/promises';

import type { EmbeddedFontWeight } from '@app-types/dependencies';

const FONT_PATHS: Record<EmbeddedFontWeight, string> = {
  regular: 'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: 'node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

/** `loadFontBytes` for Node. npm runs every script from the project root. */
export async function loadFontFile(weight: EmbeddedFontWeight): Promise<Uint8Array> {
  return new Uint8Array(await readFile(FONT_PATHS[weight]));
}
