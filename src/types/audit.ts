export type AuditCheckCode =
  'baseSize' | 'gradeRules' | 'closedOutlines' | 'uniqueSteps' | 'seamAllowances';

export interface AuditItem {
  readonly entity: 'style' | 'piece' | 'point' | 'size';
  readonly id: string;
  readonly message: string;
}

export interface AuditCheck {
  readonly code: AuditCheckCode;
  readonly passed: boolean;
  readonly items: readonly AuditItem[];
}

export interface AuditResult {
  readonly status: 'pass' | 'issues';
  readonly checks: readonly AuditCheck[];
}

export interface OutlineProblem {
  readonly kind:
    | 'tooFewPoints'
    | 'collinear'
    | 'repeatedPoint'
    | 'doublesBack'
    | 'crosses'
    | 'touches'
    | 'inverted'
    | 'bentFold'
    | 'allowanceOnFold';
  /** A sentence for the user that names the points involved. */
  readonly message: string;
  readonly edgeIndexes: readonly number[];
}
