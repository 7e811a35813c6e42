import { readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import type { StyleTree } from '@app-types/style';
import { createStyleFile, parseStyleFile } from '@services/styleFile/styleFile';
import { runTaskSync } from '@utils/task';

import { importWithDefaults } from '../importWithDefaults';

export interface FileReport {
  readonly summary: string;
  readonly failures: readonly string[];
}

/** The entry for the file at `path` in the expected.json beside it. */
export function readExpectation<Expectation>(path: string): Expectation {
  const expectationsPath = join(dirname(path), 'expected.json');
  const expectation = JSON.parse(readFileSync(expectationsPath, 'utf8')).files[basename(path)];
  if (!expectation) throw new Error(`${expectationsPath} has no entry for ${basename(path)}`);
  return expectation;
}

/** Imports `paths` with default choices, and validates the style by saving and reopening it. */
export function importCorpusFiles(paths: readonly string[]): StyleTree {
  const { tree } = importWithDefaults(
    paths.map((path) => ({ name: basename(path), bytes: readFileSync(path) })),
  );
  const { content } = createStyleFile('corpus', [tree]);
  return runTaskSync(parseStyleFile(Buffer.from(content).toString()))[0];
}

/** One failure when the values differ, and otherwise none. */
export function compareValues(label: string, actual: unknown, expected: unknown): string[] {
  const [actualText, expectedText] = [JSON.stringify(actual), JSON.stringify(expected)];
  return actualText === expectedText ? [] : [`${label} is ${actualText}, expected ${expectedText}`];
}
