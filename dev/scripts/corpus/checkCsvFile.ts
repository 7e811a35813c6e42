import { UserError } from '@services/validation/userError';

import { type FileReport, importCorpusFiles } from './corpusFiles';

/** A size chart passes with its sizes, or with a question for the user. */
export function checkCsvFile(path: string): FileReport {
  try {
    const { sizes } = importCorpusFiles([path]);
    return {
      summary: `sizes ${sizes.map(({ name }) => name).join(' ')}`,
      failures: sizes.length > 0 ? [] : ['size count is 0, expected at least 1'],
    };
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    return { summary: `asks "${error.message}"`, failures: [] };
  }
}
