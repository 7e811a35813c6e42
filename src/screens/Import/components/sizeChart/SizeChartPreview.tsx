import { type ReactElement, useState } from 'react';

import type { CsvTable } from '@app-types/csvImport';
import type { Size, StyleTree } from '@app-types/style';
import Card from '@components/shared/content/Card';
import SwitchRow from '@components/shared/fields/SwitchRow';
import TextField from '@components/shared/fields/TextField';
import { useAppContext } from '@hooks/useAppContext';
import { findBaseSize } from '@services/grading/steps';
import { createImportedStyle } from '@services/import/importedStyle';
import { findSizeByName } from '@services/import/sizeChart/chartSteps';
import { listMappedColumns } from '@services/import/sizeChart/sizeChartDraft';
import {
  applySizeUpdate,
  hasOnlyBlankSize,
  computeSizeUpdate,
} from '@services/import/sizeChart/sizeUpdate';
import { formatCount } from '@utils/text';

import { useImportEdit } from '../../hooks/useImportEdit';
import { useImportStyles } from '../../hooks/useImportStyles';
import { useSelection } from '../../hooks/useSelection';
import { useSizeChart } from '../../hooks/useSizeChart';
import PickerRow from '../PickerRow';
import PreviewLayout from '../PreviewLayout';
import type { PreviewProps } from '../previewProps';
import SelectionHeader from '../SelectionHeader';
import WarningCard from '../WarningCard';
import ChartSettings from './ChartSettings';
import ChartSizeCard from './ChartSizeCard';
import ColumnChooser from './ColumnChooser';
import FileExcerpt from './FileExcerpt';

interface Props extends PreviewProps {
  table: CsvTable;
  /** The style that receives the sizes, or null for a new style. */
  tree: StyleTree | null;
}

export default function SizeChartPreview({
  source,
  table,
  tree,
  destinationControl,
  styleName,
}: Props): ReactElement {
  const { dependencies } = useAppContext();
  const importStyles = useImportStyles();
  const importEdit = useImportEdit();
  const styleSizes = tree?.sizes ?? [];
  const { draft, options, changeOptions } = useSizeChart(table, styleSizes);
  const [isReplacing, setIsReplacing] = useState(hasOnlyBlankSize(styleSizes));
  const selection = useSelection(draft.sizes);
  const sizeUpdate = computeSizeUpdate(tree, selection.selectedItems, {
    isReplacing,
    baseSizeName: options.baseSizeName,
  });
  const countText = formatCount(selection.selectedItems.length, 'size');

  function importSizes(): void {
    if (tree) {
      importEdit((currentTree, createId) => applySizeUpdate(currentTree, sizeUpdate, createId), {
        successMessage: `Imported ${countText}`,
        tab: { screen: 'Sizes', params: { section: 'chart' } },
      });
      return;
    }
    const records = { pieces: [], sizes: sizeUpdate.sizes };
    importStyles([createImportedStyle(styleName.name, records, dependencies.getCurrentDate())]);
  }

  function renderSize(size: Size): ReactElement {
    const importedSize = selection.isSelected(size)
      ? findSizeByName(sizeUpdate.sizes, size.name)
      : null;
    return (
      <ChartSizeCard
        size={importedSize ?? size}
        columns={listMappedColumns(draft.mapping)}
        isAddition={styleSizes.length > 0 && !findSizeByName(styleSizes, size.name)}
        value={selection.isSelected(size)}
        onChange={(isSelected) => selection.setSelected([size], isSelected)}
      />
    );
  }

  return (
    <PreviewLayout
      source={source}
      isDirty={!tree && styleName.isDirty}
      items={draft.sizes}
      renderItem={renderSize}
      confirmLabel={`Import ${draft.problem ? 'sizes' : countText}`}
      problem={draft.problem?.message ?? sizeUpdate.problem ?? (tree ? null : styleName.problem)}
      onConfirm={importSizes}
    >
      {destinationControl}
      <Card>
        {tree ? (
          <SwitchRow
            label="Replace the current sizes"
            caption="When off, sizes are matched by name and keep their steps"
            value={isReplacing}
            onChange={setIsReplacing}
          />
        ) : (
          <TextField {...styleName.fieldProps} />
        )}
        <ChartSettings draft={draft} options={options} onChange={changeOptions} />
        {draft.sizes.length > 0 && sizeUpdate.baseChoice !== 'fixed' && (
          <PickerRow
            label="Base size"
            options={draft.sizes.map(({ name }) => ({ value: name, label: name }))}
            value={
              sizeUpdate.baseChoice === 'missing' ? undefined : findBaseSize(draft.sizes)?.name
            }
            onChange={(baseSizeName) => changeOptions({ baseSizeName })}
          />
        )}
      </Card>
      <ColumnChooser draft={draft} onChange={changeOptions} />
      {draft.problem && <FileExcerpt table={table} />}
      <WarningCard
        warnings={[
          ...(draft.problem ? [] : sizeUpdate.warnings),
          ...draft.warnings,
          ...source.warnings,
        ]}
      />
      <SelectionHeader noun="size" selection={selection} />
    </PreviewLayout>
  );
}
