import type { ReactNode } from 'react';

import type { ImportSource } from '@app-types/import';

import type { StyleNameInput } from '../hooks/useStyleName';

/** What `ImportPreview` passes to the preview of every kind of content. */
export interface PreviewProps {
  source: ImportSource;
  /** Says or chooses which style receives the import. */
  destinationControl: ReactNode;
  styleName: StyleNameInput;
}
