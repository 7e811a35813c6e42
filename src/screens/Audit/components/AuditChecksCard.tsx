import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuditCheck, AuditCheckCode, AuditResult } from '@app-types/audit';
import Card from '@components/shared/content/Card';
import PagedRows from '@components/shared/content/PagedRows';
import Text from '@components/shared/content/Text';
import { layout } from '@theme/layout';
import { colors } from '@theme/theme';

import AuditItemRow from './AuditItemRow';

interface Props {
  result: AuditResult | null;
}

const CHECK_TITLES: Record<AuditCheckCode, string> = {
  baseSize: 'A base size exists at step 0',
  gradeRules: 'Every point has a grade vector',
  closedOutlines: 'Every piece forms a closed outline',
  uniqueSteps: 'Size steps are unique',
  seamAllowances: 'Seam allowances are recorded',
};

const OUTCOMES = {
  notRun: { label: 'Not run', icon: CircleDashed, color: 'mutedText' },
  pass: { label: 'Pass', icon: CircleCheck, color: 'success' },
  fail: { label: 'Fail', icon: TriangleAlert, color: 'warning' },
} as const;

function getOutcome(check: AuditCheck | undefined): keyof typeof OUTCOMES {
  if (!check) return 'notRun';
  return check.passed ? 'pass' : 'fail';
}

export default function AuditChecksCard({ result }: Props): ReactElement {
  return (
    <Card isFlush>
      {Object.entries(CHECK_TITLES).map(([code, title], index) => {
        const check = result?.checks.find((candidate) => candidate.code === code);
        return (
          <View key={code} style={index > 0 && layout.topDivider}>
            <CheckOutcomeRow title={title} check={check} />
            {check && (
              <PagedRows
                items={check.items}
                renderRow={(item) => (
                  <AuditItemRow key={item.id + item.message} code={check.code} item={item} />
                )}
              />
            )}
          </View>
        );
      })}
    </Card>
  );
}

function CheckOutcomeRow({ title, check }: { title: string; check?: AuditCheck }): ReactElement {
  const { label, icon: Icon, color } = OUTCOMES[getOutcome(check)];
  return (
    <View
      accessible
      aria-label={`${title}: ${label}`}
      style={[layout.row, styles.check, check?.passed === false && styles.failedCheck]}
    >
      <Icon size={20} color={colors[color]} />
      <Text variant="strong" style={layout.fill}>
        {title}
      </Text>
      {check && (
        <Text variant="footnote" color={color}>
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  check: { minHeight: 46, gap: 10, paddingHorizontal: 14, paddingVertical: 6 },
  failedCheck: { backgroundColor: colors.warningTint },
});
