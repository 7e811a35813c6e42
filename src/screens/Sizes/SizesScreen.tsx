import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SizesSection, WorkspaceTabParamList } from '@app-types/navigation';
import type { Option } from '@components/shared/fields/options';
import SegmentedControl from '@components/shared/fields/SegmentedControl';
import { layout } from '@theme/layout';

import ChartSection from './components/chart/ChartSection';
import MeasurementsSection from './components/measurements/MeasurementsSection';
import SeamsSection from './components/seams/SeamsSection';

const SECTION_OPTIONS: readonly Option<SizesSection>[] = [
  { value: 'chart', label: 'Chart' },
  { value: 'seams', label: 'Seams' },
  { value: 'measurements', label: 'Measurements' },
];

export default function SizesScreen({
  route,
  navigation,
}: BottomTabScreenProps<WorkspaceTabParamList, 'Sizes'>): ReactElement {
  const section = route.params?.section ?? 'chart';
  return (
    <>
      <View style={layout.toolbar}>
        <SegmentedControl
          label="Section"
          options={SECTION_OPTIONS}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      </View>
      {section === 'chart' && <ChartSection />}
      {section === 'seams' && <SeamsSection />}
      {section === 'measurements' && <MeasurementsSection />}
    </>
  );
}
