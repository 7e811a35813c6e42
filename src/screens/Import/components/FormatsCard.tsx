import Layers from 'lucide-react-native/icons/layers';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Shapes from 'lucide-react-native/icons/shapes';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '@components/shared/content/Card';
import IconCircle from '@components/shared/content/IconCircle';
import SectionHeading from '@components/shared/content/SectionHeading';
import TitleBlock from '@components/shared/content/TitleBlock';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

const FORMATS = [
  {
    icon: Layers,
    tone: 'primary',
    title: 'DXF from CAD',
    caption: 'AAMA or ASTM: alone, with its RUL file, or zipped',
  },
  { icon: PenTool, tone: 'violet', title: 'SVG drawing', caption: 'Closed shapes become pieces' },
  {
    icon: Table,
    tone: 'success',
    title: 'CSV table',
    caption: 'A size chart, or rules exported by Sizerun',
  },
  { icon: Shapes, tone: 'rose', title: 'Sizerun file', caption: 'A shared style or a backup' },
] as const;

export default function FormatsCard(): ReactElement {
  return (
    <Card>
      <SectionHeading title="What you can import" />
      {FORMATS.map(({ icon, tone, title, caption }) => (
        <View key={title} style={[layout.row, styles.row]}>
          <IconCircle icon={icon} tone={tone} />
          <TitleBlock title={title} caption={caption} variant="strong" />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
});
