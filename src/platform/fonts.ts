import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { EmbeddedFontWeight } from '@app-types/dependencies';
import { FONT_ASSETS, fontFamilies } from '@theme/fonts';

/** `downloadAsync` copies the bundled asset to a readable file; a release build uses no network. */
export async function loadFontBytes(weight: EmbeddedFontWeight): Promise<Uint8Array> {
  const asset = await Asset.fromModule(FONT_ASSETS[fontFamilies[weight]]).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}
