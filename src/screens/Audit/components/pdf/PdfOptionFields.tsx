import type { ReactElement } from 'react';
import { View } from 'react-native';

import SizeLegend from '@components/pattern/SizeLegend';
import SelectAllButton from '@components/shared/buttons/SelectAllButton';
import ListRow from '@components/shared/content/ListRow';
import RowChevron from '@components/shared/content/RowChevron';
import Text from '@components/shared/content/Text';
import type { Option } from '@components/shared/fields/options';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import SwitchRow from '@components/shared/fields/SwitchRow';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useStyleTree } from '@hooks/useStyleTree';
import { PAPER_FORMATS } from '@services/export/pdf/paperFormats';
import { PAPERS, type PdfOptions, type PrintScale } from '@services/export/pdf/pdfOptions';
import { layout } from '@theme/layout';
import { toggleItem } from '@utils/arrays';

import PieceSelectionSheet from './PieceSelectionSheet';

const PAPER_OPTIONS = PAPERS.map((value) => ({ value, label: PAPER_FORMATS[value].label }));
const SCALE_OPTIONS: Option<PrintScale>[] = [
  { value: 1, label: 'Full scale' },
  { value: 0.5, label: 'Half' },
  { value: 0.25, label: 'Quarter' },
];

interface Props {
  options: PdfOptions;
  onChange(changes: Partial<PdfOptions>): void;
}

export default function PdfOptionFields({ options, onChange }: Props): ReactElement {
  const { sizes, pieces, seamPairs, measurements } = useStyleTree();
  const openOverlay = useOpenOverlay();
  const pieceCountText = `${options.pieceIds.size} of ${pieces.length}`;
  const canAddMeasurementSheet = seamPairs.length + measurements.length > 0;

  function openPieceSelection(): void {
    openOverlay(
      <PieceSelectionSheet
        initialPieceIds={options.pieceIds}
        onChange={(pieceIds) => onChange({ pieceIds })}
      />,
    );
  }

  function setAllSizesSelected(isAllSelected: boolean): void {
    onChange({ sizeIds: new Set(isAllSelected ? sizes.map(({ id }) => id) : []) });
  }

  return (
    <View>
      <View style={layout.stack}>
        <SegmentedControl
          label="Paper"
          options={PAPER_OPTIONS}
          value={options.paper}
          onChange={(paper) => onChange({ paper })}
        />
        <SegmentedControl
          label="Scale"
          options={SCALE_OPTIONS}
          value={options.scale}
          onChange={(scale) => onChange({ scale })}
        />
      </View>
      <View style={layout.row}>
        <Text variant="label" color="mutedText" style={layout.fill}>
          Sizes
        </Text>
        <SelectAllButton
          noun="sizes"
          value={options.sizeIds.size === sizes.length}
          onChange={setAllSizesSelected}
        />
      </View>
      <SizeLegend
        sizes={sizes}
        isSelected={(size) => options.sizeIds.has(size.id)}
        onPress={(size) => onChange({ sizeIds: toggleItem(options.sizeIds, size.id) })}
      />
      <ListRow
        label="Pieces"
        aria-label={`Pieces, ${pieceCountText}`}
        onPress={openPieceSelection}
        trailing={
          <View style={layout.row}>
            <Text variant="caption" color="mutedText">
              {pieceCountText}
            </Text>
            <RowChevron />
          </View>
        }
      />
      <SwitchRow
        label="Add seam allowance"
        value={options.lineKind === 'cut'}
        onChange={(isAdded) => onChange({ lineKind: isAdded ? 'cut' : 'sew' })}
      />
      {canAddMeasurementSheet && (
        <SwitchRow
          label="Add measurement sheet"
          value={options.hasMeasurementSheet}
          onChange={(hasMeasurementSheet) => onChange({ hasMeasurementSheet })}
        />
      )}
    </View>
  );
}
