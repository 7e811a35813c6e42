import { execFileSync, spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

const MAX_OUTPUT_BYTE_COUNT = 2 ** 29;
const MM_PER_POINT = 25.4 / 72;

/** Runs a program of poppler or qpdf. A warning on standard error counts as a failure. */
export function runReader(program: string, ...parameters: (string | number)[]): Buffer {
  const { stdout, stderr, status, error } = spawnSync(program, parameters.map(String), {
    maxBuffer: MAX_OUTPUT_BYTE_COUNT,
  });
  if (error || status !== 0 || stderr.length > 0) {
    throw new Error(`${program} failed with status ${status}: ${error ?? stderr}`);
  }
  return stdout;
}

/** "210 x 297" for each page, in mm to two decimals. */
export function readPageSizes(path: string): string[] {
  const report = runReader('pdfinfo', '-f', 1, '-l', 9999, path).toString();
  return [...report.matchAll(/size: +([\d.]+) x ([\d.]+) pts/g)].map(([, ...lengthsPt]) =>
    lengthsPt.map((lengthPt) => Number((Number(lengthPt) * MM_PER_POINT).toFixed(2))).join(' x '),
  );
}

export function readPageTexts(path: string): string[] {
  return runReader('pdftotext', path, '-').toString().split('\f').slice(0, -1);
}

/** The dictionaries of all objects that are not streams. */
export function readDictionaries(path: string): Record<string, unknown>[] {
  const [, objects] = JSON.parse(
    runReader('qpdf', '--json=2', '--json-key=qpdf', path).toString(),
  ).qpdf;
  return Object.values<{ value?: Record<string, unknown> }>(objects).flatMap(
    ({ value }) => value ?? [],
  );
}

export function readLayerNames(path: string): string[] {
  return readDictionaries(path)
    .filter((dictionary) => dictionary['/Type'] === '/OCG')
    .map((dictionary) => String(dictionary['/Name']).replace(/^u:/, ''));
}

/** Writes a copy in which a reader starts with every layer hidden, and returns its path. */
export function hideLayers(path: string): string {
  const outputPath = `${path}.hidden.pdf`;
  const source = runReader('qpdf', '--qdf', path, '-').toString('latin1');
  const input = Buffer.from(source.replace('/ON [', '/OFF ['), 'latin1');
  writeFileSync(outputPath, execFileSync('fix-qdf', { input, maxBuffer: MAX_OUTPUT_BYTE_COUNT }));
  return outputPath;
}
