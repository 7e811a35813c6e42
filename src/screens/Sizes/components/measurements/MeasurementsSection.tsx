import RulerDimensionLine from 'lucide-react-native/icons/ruler-dimension-line';
import type { ReactElement } from 'react';

import type { Measurement } from '@app-types/style';
import { deleteMeasurement } from '@services/editing/checkEdits';

import MeasurementFormSheet from './MeasurementFormSheet';
import { summarizeMeasurement } from './measurementSummary';
import type { CheckKind } from '../checks/checkKind';
import CheckSection from '../checks/CheckSection';

const MEASUREMENT_KIND: CheckKind<Measurement> = {
  noun: 'measurement',
  icon: RulerDimensionLine,
  introduction:
    'Add up spans across your pieces, such as the finished bust, and compare them with the size chart to see the ease in every size.',
  listRecords: (tree) => tree.measurements,
  summarizeRecord: summarizeMeasurement,
  deleteRecord: deleteMeasurement,
  renderForm: (measurementId) => <MeasurementFormSheet measurementId={measurementId} />,
};

export default function MeasurementsSection(): ReactElement {
  return <CheckSection kind={MEASUREMENT_KIND} />;
}
