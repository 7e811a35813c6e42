import type { StyleTree } from '@app-types/style';
import exampleFile from '@assets/example.sizerun.json';
import { runTaskSync } from '@utils/task';

import { readStyleFileContent } from './styleFile';

export function loadExampleStyle(): StyleTree {
  return runTaskSync(readStyleFileContent(exampleFile))[0];
}
