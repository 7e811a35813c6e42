import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import type { AppDependencies } from '@app-types/dependencies';
import { openDatabase } from '@platform/database';
import { files } from '@platform/files';
import { loadFontBytes } from '@platform/fonts';
import { haptics } from '@platform/haptics';
import { openRepositories } from '@repositories/openRepositories';

import App from './App';

const dependencies: AppDependencies = {
  openRepositories: async () => openRepositories(openDatabase()),
  files,
  haptics,
  loadFontBytes,
  createId: randomUUID,
  getCurrentDate: () => new Date(),
};

preventAutoHideAsync().catch(console.warn);
registerRootComponent(() => createElement(App, { dependencies }));
