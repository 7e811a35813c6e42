import { formatSizeRange } from '@services/records/labels';
import { formatCount } from '@utils/text';

import type { MeasureText } from '../graphics/textLayout';
import type { PageLayout } from '../layout/pageLayout';
import type { LayoutOptions } from '../pdfOptions';

export interface PageContext {
  readonly layout: PageLayout;
  readonly options: LayoutOptions;
  readonly measureText: MeasureText;
}

/** "Size M" or "7 sizes, XS–3XL". */
export function formatChosenSizes({ selection: { sizes } }: PageLayout): string {
  const prefix = sizes.length === 1 ? 'Size' : `${formatCount(sizes.length, 'size')},`;
  return `${prefix} ${formatSizeRange(sizes)}`;
}
