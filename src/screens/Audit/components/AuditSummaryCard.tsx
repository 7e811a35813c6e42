import type { LucideIcon } from 'lucide-react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuditResult } from '@app-types/audit';
import Button from '@components/shared/buttons/Button';
import Card from '@components/shared/content/Card';
import IconCircle from '@components/shared/content/IconCircle';
import TitleBlock from '@components/shared/content/TitleBlock';
import ProgressCard from '@components/shared/feedback/ProgressCard';
import { layout } from '@theme/layout';
import type { Tone } from '@theme/theme';
import { spacing } from '@theme/theme';
import { sumBy } from '@utils/arrays';
import { formatCount } from '@utils/text';

import type { Audit } from '../hooks/useAudit';

interface Props {
  audit: Audit;
}

interface Summary {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  caption: string;
}

function summarizeResult(result: AuditResult | null): Summary {
  if (!result)
    return { icon: ClipboardCheck, tone: 'primary', title: 'Not run', caption: 'Run it to export' };
  const { status, checks } = result;
  if (status === 'pass')
    return {
      icon: BadgeCheck,
      tone: 'success',
      title: 'Ready to export',
      caption: `All ${checks.length} checks pass`,
    };
  const itemCount = sumBy(checks, (check) => check.items.length);
  const passedCount = checks.filter((check) => check.passed).length;
  return {
    icon: TriangleAlert,
    tone: 'warning',
    title: `${formatCount(itemCount, 'thing')} to fix`,
    caption: `${passedCount} of ${checks.length} checks pass`,
  };
}

export default function AuditSummaryCard({
  audit: { result, pendingFraction, runAudit },
}: Props): ReactElement {
  if (pendingFraction !== null)
    return <ProgressCard title="Checking every size" fraction={pendingFraction} />;
  const { icon, tone, title, caption } = summarizeResult(result);
  return (
    <Card style={layout.wrappingRow}>
      <View aria-live="polite" style={[layout.row, styles.summary]}>
        <IconCircle icon={icon} tone={tone} diameter={46} />
        <TitleBlock title={title} caption={caption} />
      </View>
      <Button
        label="Run audit"
        variant={result?.status === 'pass' ? 'secondary' : 'primary'}
        isCompact
        onPress={runAudit}
        style={layout.grow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The button takes a row of its own when the summary would get less than this basis.
  summary: { flexGrow: 100, flexBasis: 190, gap: spacing.md },
});
