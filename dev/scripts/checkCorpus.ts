import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { checkCsvFile } from './corpus/checkCsvFile';
import { checkDxfFile } from './corpus/checkDxfFile';
import { checkSvgFile } from './corpus/checkSvgFile';
import type { FileReport } from './corpus/corpusFiles';

const USAGE = 'Usage: npm run check-corpus -- DIRECTORY (with the subdirectories dxf, svg and csv)';

const CHECKS_BY_EXTENSION: Record<string, (path: string) => FileReport> = {
  dxf: checkDxfFile,
  svg: checkSvgFile,
  csv: checkCsvFile,
};

function runCheck(extension: string, path: string): FileReport {
  try {
    return CHECKS_BY_EXTENSION[extension](path);
  } catch (error) {
    return { summary: 'not imported', failures: [String(error)] };
  }
}

/** Prints one line for each file and returns the exit code. */
function checkCorpus(corpusDirectory = ''): number {
  const files = Object.keys(CHECKS_BY_EXTENSION).flatMap((extension) => {
    const directory = join(corpusDirectory, extension);
    return (existsSync(directory) ? readdirSync(directory) : [])
      .filter((name) => name.toLowerCase().endsWith(`.${extension}`))
      .map((name) => ({ extension, name, path: join(directory, name) }));
  });
  if (files.length === 0) {
    console.error(USAGE);
    return 2;
  }

  let passCount = 0;
  for (const { extension, name, path } of files) {
    const { summary, failures } = runCheck(extension, path);
    console.log(`${failures.length === 0 ? 'pass' : 'FAIL'}  ${name}: ${summary}`);
    failures.forEach((failure) => console.log(`        ${failure}`));
    if (failures.length === 0) passCount += 1;
  }
  console.log(`${passCount} of ${files.length} files pass`);
  return passCount === files.length ? 0 : 1;
}

process.exitCode = checkCorpus(process.argv[2]);
