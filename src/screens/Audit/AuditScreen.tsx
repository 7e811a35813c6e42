import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Text from '@components/shared/content/Text';
import { PHYSICAL_SAMPLE_NOTICE } from '@services/records/labels';
import { layout } from '@theme/layout';
import { colors, spacing } from '@theme/theme';

import AdviceSection from './components/AdviceSection';
import AuditChecksCard from './components/AuditChecksCard';
import AuditSummaryCard from './components/AuditSummaryCard';
import ExportSection from './components/ExportSection';
import { useAudit } from './hooks/useAudit';

export default function AuditScreen(): ReactElement {
  const audit = useAudit();
  const { result } = audit;
  return (
    <>
      <ScrollView contentContainerStyle={layout.scrollContent}>
        <AuditSummaryCard audit={audit} />
        <AuditChecksCard result={result} />
        {result && <AdviceSection />}
        <ExportSection isLocked={result?.status !== 'pass'} />
      </ScrollView>
      <View style={[layout.row, styles.notice]}>
        <Info size={16} color={colors.mutedText} />
        <Text variant="caption" color="mutedText" style={[layout.fill, styles.noticeText]}>
          {PHYSICAL_SAMPLE_NOTICE}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.translucentCard,
  },
  noticeText: { fontSize: 12, lineHeight: 16 },
});
