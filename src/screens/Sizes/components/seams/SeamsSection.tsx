import Spline from 'lucide-react-native/icons/spline';
import type { ReactElement } from 'react';

import type { SeamPair } from '@app-types/style';
import { deleteSeamPair } from '@services/editing/checkEdits';

import SeamFormSheet from './SeamFormSheet';
import { summarizeSeam } from './seamSummary';
import type { CheckKind } from '../checks/checkKind';
import CheckSection from '../checks/CheckSection';

const SEAM_KIND: CheckKind<SeamPair> = {
  noun: 'seam',
  icon: Spline,
  introduction:
    'Pair the edges that are sewn together, such as an armhole and its sleeve cap, to see whether they match in every size.',
  listRecords: (tree) => tree.seamPairs,
  summarizeRecord: summarizeSeam,
  deleteRecord: deleteSeamPair,
  renderForm: (seamPairId) => <SeamFormSheet seamPairId={seamPairId} />,
};

export default function SeamsSection(): ReactElement {
  return <CheckSection kind={SEAM_KIND} />;
}
