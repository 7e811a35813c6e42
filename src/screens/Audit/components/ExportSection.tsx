import Factory from 'lucide-react-native/icons/factory';
import Printer from 'lucide-react-native/icons/printer';
import Ruler from 'lucide-react-native/icons/ruler';
import Sheet from 'lucide-react-native/icons/sheet';
import Spline from 'lucide-react-native/icons/spline';
import Table from 'lucide-react-native/icons/table';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '@components/shared/content/Card';
import SectionHeading from '@components/shared/content/SectionHeading';
import SwitchRow from '@components/shared/fields/SwitchRow';
import { useOpenOverlay } from '@hooks/useOverlay';
import { useShareFile } from '@hooks/useShareFile';
import { useStyleTree } from '@hooks/useStyleTree';
import { useUnit } from '@hooks/useUnit';
import { exportMeasurementSheetCsv } from '@services/export/measurementSheetCsv';
import { exportNestSvg } from '@services/export/nestSvg';
import { exportRulesCsv } from '@services/export/rulesCsv';
import { exportSizeChartCsv } from '@services/export/sizeChartCsv';
import { spacing } from '@theme/theme';

import DxfExportSheet from './DxfExportSheet';
import ExportTile, { type ExportFormat } from './ExportTile';
import PdfExportSheet from './pdf/PdfExportSheet';

interface Props {
  isLocked: boolean;
}

export default function ExportSection({ isLocked }: Props): ReactElement {
  const tree = useStyleTree();
  const unit = useUnit();
  const shareFile = useShareFile();
  const openOverlay = useOpenOverlay();
  const [hasCutLines, setHasCutLines] = useState(false);

  const formats: ExportFormat[] = [
    {
      title: 'Export SVG',
      caption: 'Layered nest',
      icon: Spline,
      tone: 'primary',
      onPress: () =>
        shareFile('Exporting SVG', (runTask) =>
          runTask(exportNestSvg(tree, { lineKind: hasCutLines ? 'cut' : 'sew', unit })),
        ),
    },
    {
      title: 'Export CSV',
      caption: 'Point rules',
      icon: Table,
      tone: 'success',
      onPress: () => shareFile('Exporting CSV', () => exportRulesCsv(tree)),
    },
    {
      title: 'Export PDF',
      caption: 'Print or project',
      icon: Printer,
      tone: 'rose',
      onPress: () => openOverlay(<PdfExportSheet />),
    },
    {
      title: 'Export DXF',
      caption: 'Factory CAD',
      icon: Factory,
      tone: 'violet',
      onPress: () => openOverlay(<DxfExportSheet />),
    },
    {
      title: 'Size chart',
      caption: 'With perimeters',
      icon: Sheet,
      tone: 'warning',
      onPress: () =>
        shareFile('Exporting the size chart', (runTask) => runTask(exportSizeChartCsv(tree))),
    },
  ];
  if (tree.measurements.length > 0 || tree.seamPairs.length > 0) {
    formats.push({
      title: 'Measurements',
      caption: 'Graded sheet',
      icon: Ruler,
      tone: 'primary',
      onPress: () => shareFile('Exporting the measurements', () => exportMeasurementSheetCsv(tree)),
    });
  }

  return (
    <>
      <SectionHeading
        title="Export"
        note={isLocked ? 'Available once the audit passes' : undefined}
        variant="title"
        style={styles.heading}
      />
      <View style={styles.tiles}>
        {formats.map((format) => (
          <ExportTile key={format.title} format={format} isLocked={isLocked} />
        ))}
      </View>
      {!isLocked && (
        <Card style={styles.options}>
          <SwitchRow
            label="Include cut lines"
            caption="Adds the seam allowance to the SVG"
            value={hasCutLines}
            onChange={setHasCutLines}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  options: { paddingVertical: spacing.sm },
});
