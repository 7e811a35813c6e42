import { MAX_TEXT_LENGTH } from '@services/validation/limits';
import { normalizeName } from '@services/validation/names';
import { truncateText } from '@utils/text';

const DEFAULT_STYLE_NAME = 'Imported style';
const EXPORT_SUFFIX_PATTERN = /( Rev \d+)?-(rules|sizes)$/;

export function getFileStem(fileName: string): string {
  return fileName.replace(/\.[^.]*$/, '');
}

/** "Bodice" for "Bodice Rev 2-rules.csv". */
export function proposeStyleName(fileName: string): string {
  const name = normalizeName(getFileStem(fileName).replace(EXPORT_SUFFIX_PATTERN, ''));
  return truncateText(name, MAX_TEXT_LENGTH.name) || DEFAULT_STYLE_NAME;
}
