import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChartOrientation, SizeChartDraft, SizeChartOptions } from '@app-types/csvImport';
import Card from '@components/shared/content/Card';
import ListRow from '@components/shared/content/ListRow';
import type { Option } from '@components/shared/fields/options';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import { formatHeading, listFilledIndexes } from '@services/import/sizeChart/chartGrid';
import { CHART_FIELD_LABELS, CHART_FIELDS } from '@services/import/sizeChart/headings';
import { listMappedColumns } from '@services/import/sizeChart/sizeChartDraft';
import { colors, spacing } from '@theme/theme';
import { joinCaption } from '@utils/text';

import PickerRow from '../PickerRow';

interface Props {
  draft: SizeChartDraft;
  onChange(changes: Partial<SizeChartOptions>): void;
}

const ORIENTATION_OPTIONS: readonly Option<ChartOrientation>[] = [
  { value: 'rows', label: 'Sizes in rows' },
  { value: 'columns', label: 'Sizes in columns' },
];

/** Starts expanded when the headings did not give the size names or any measurement. */
export default function ColumnChooser({ draft, onChange }: Props): ReactElement {
  const { grid, mapping } = draft;
  const [isExpanded, setIsExpanded] = useState(
    mapping.name === null || listMappedColumns(mapping).length === 0,
  );
  const headingOptions = [
    { value: null, label: 'None' },
    ...listFilledIndexes(grid).map((index) => ({
      value: index,
      label: formatHeading(grid, index),
    })),
  ];
  const mappedLabels = CHART_FIELDS.filter((field) => mapping[field] !== null).map(
    (field) => CHART_FIELD_LABELS[field],
  );
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <Card style={styles.card}>
      <ListRow
        label="Choose columns"
        caption={joinCaption(...mappedLabels) || 'No heading was recognized'}
        icon={Columns3}
        aria-expanded={isExpanded}
        trailing={<Chevron size={18} color={colors.mutedText} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.fields}>
          <SegmentedControl
            label="Layout of the file"
            options={ORIENTATION_OPTIONS}
            value={grid.orientation}
            onChange={(orientation) => onChange({ orientation, mapping: null, chartIndex: null })}
          />
          {CHART_FIELDS.map((field) => (
            <PickerRow
              key={field}
              label={CHART_FIELD_LABELS[field]}
              options={headingOptions}
              value={mapping[field]}
              onChange={(index) => onChange({ mapping: { ...mapping, [field]: index } })}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
  fields: { gap: spacing.sm, paddingBottom: spacing.md },
});
