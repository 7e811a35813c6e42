import { type ReactElement, useState } from 'react';

import type { ImportContent, ImportTarget, ParsedImport } from '@app-types/import';
import Banner from '@components/shared/feedback/Banner';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import { useAppContext } from '@hooks/useAppContext';
import { proposeStyleName } from '@services/import/styleName';

import { useStyleName } from '../hooks/useStyleName';
import PatternPreview from './pattern/PatternPreview';
import RuleUpdatesPreview from './rules/RuleUpdatesPreview';
import SizeChartPreview from './sizeChart/SizeChartPreview';
import BackupPreview from './styleFile/BackupPreview';
import StylePreview from './styleFile/StylePreview';

interface Props extends ParsedImport {
  target: ImportTarget;
}

const DESTINATION_OPTIONS = [
  { value: true, label: 'Update this style' },
  { value: false, label: 'New style' },
];

/** Selects the preview for the kind of content and for where it goes. */
export default function ImportPreview({ source, content, target }: Props): ReactElement {
  const { openStyleStore } = useAppContext();
  const [openTree] = useState(target === 'openStyle' ? openStyleStore.getState().tree : null);
  const [isUpdating, setIsUpdating] = useState(true);
  const styleName = useStyleName(getInitialStyleName(content));
  const updatedTree = isUpdating ? openTree : null;

  function renderDestinationControl(): ReactElement | null {
    if (!openTree) return null;
    if (content.kind === 'styles' || content.kind === 'pattern') {
      return (
        <Banner
          tone="primary"
          message={`This adds to your styles and leaves ${openTree.style.name} as it is.`}
        />
      );
    }
    return (
      <SegmentedControl
        label="Import into"
        options={DESTINATION_OPTIONS}
        value={isUpdating}
        onChange={setIsUpdating}
      />
    );
  }

  const commonProps = { source, styleName, destinationControl: renderDestinationControl() };
  if (content.kind === 'sizeChart') {
    return <SizeChartPreview {...commonProps} table={content.table} tree={updatedTree} />;
  }
  if (content.kind === 'rules' && updatedTree) {
    return <RuleUpdatesPreview {...commonProps} table={content.table} tree={updatedTree} />;
  }
  if (content.kind !== 'styles') return <PatternPreview {...commonProps} draft={content.draft} />;
  return content.trees.length === 1 ? (
    <StylePreview {...commonProps} tree={content.trees[0]} />
  ) : (
    <BackupPreview {...commonProps} trees={content.trees} />
  );
}

function getInitialStyleName(content: ImportContent): string {
  if (content.kind === 'styles') return content.trees[0].style.name;
  return content.kind === 'sizeChart'
    ? proposeStyleName(content.table.fileName)
    : content.draft.styleName;
}
