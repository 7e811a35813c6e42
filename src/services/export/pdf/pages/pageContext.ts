import { formatSizeRange } from '@services/records/labels';
import { formatCount } from '@utils/text';

import type { MeasureText } from '../graphics/textLayout';
import type { LayoutOptions } from '../pdfOptions';
import type { PagePlan } from '../plan/planPages';

export interface PageContext {
  readonly plan: PagePlan;
  readonly options: LayoutOptions;
  readonly measureText: MeasureText;
}

/** "Size M" or "7 sizes, XS–3XL". */
export function formatChosenSizes({ selection: { sizes } }: PagePlan): string {
  const prefix = sizes.length === 1 ? 'Size' : `${formatCount(sizes.length, 'size')},`;
  return `${prefix} ${formatSizeRange(sizes)}`;
}
