import { Asset } from 'expo-asset';

import type { AppDependencies, EmbeddedFontWeight } from '@app-types/dependencies';
import { FONT_ASSETS, fontFamilies } from '@theme/fonts';

import { openBrowserRepositories, openSeededRepositories } from './browserDatabase';
import { browserFiles } from './browserFiles';
import { injectFault } from './faults';
import { createSeedStyles } from '../seeds/seeds';

/** `?seed=NAME` starts from a seed and stores nothing; `?fault=NAME` makes one dependency fail. */
export function createPreviewDependencies(parameters: URLSearchParams): AppDependencies {
  const seedName = parameters.get('seed');
  const dependencies: AppDependencies = {
    openRepositories: () =>
      seedName ? openSeededRepositories(createSeedStyles(seedName)) : openBrowserRepositories(),
    files: browserFiles,
    haptics: { playLightImpact: () => {} },
    loadFontBytes,
    createId: () => crypto.randomUUID(),
    getCurrentDate: () => new Date(),
  };
  return injectFault(dependencies, parameters.get('fault'));
}

async function loadFontBytes(weight: EmbeddedFontWeight): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(FONT_ASSETS[fontFamilies[weight]]).uri);
  return new Uint8Array(await response.arrayBuffer());
}
