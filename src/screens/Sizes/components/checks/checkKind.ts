import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { LengthUnit } from '@app-types/settings';
import type { Measurement, SeamPair, StyleTree } from '@app-types/style';

import type { CheckSummary } from './checkSummary';

export type CheckRecord = SeamPair | Measurement;

/** What differs between the list of seams and the list of measurements. */
export interface CheckKind<Item extends CheckRecord> {
  /** Lowercase and singular. */
  readonly noun: string;
  readonly icon: LucideIcon;
  /** Explains the feature while the list is empty. */
  readonly introduction: string;
  listRecords(tree: StyleTree): readonly Item[];
  summarizeRecord(tree: StyleTree, record: Item, unit: LengthUnit): CheckSummary;
  deleteRecord(tree: StyleTree, recordId: string): StyleTree;
  /** Without `recordId`, the form adds a record. */
  renderForm(recordId?: string): ReactElement;
}
