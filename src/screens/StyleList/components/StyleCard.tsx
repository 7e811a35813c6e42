import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuditStatus, StyleSummary } from '@app-types/style';
import IconButton from '@components/shared/buttons/IconButton';
import Touchable from '@components/shared/buttons/Touchable';
import Card from '@components/shared/content/Card';
import Text from '@components/shared/content/Text';
import Badge, { type BadgeProps } from '@components/shared/feedback/Badge';
import StyleDrawing from '@components/style/StyleDrawing';
import { useOpenStyleMenu } from '@components/style/useOpenStyleMenu';
import { useAppContext } from '@hooks/useAppContext';
import { useOperation } from '@hooks/useOperation';
import { OPEN_FAILURE_MESSAGE, useShowStyle } from '@hooks/useShowStyle';
import { formatStyleTitle } from '@services/records/labels';
import { layout } from '@theme/layout';
import { dimensions, spacing } from '@theme/theme';
import { formatEditDate } from '@utils/dates';
import { formatCount, joinCaption } from '@utils/text';

interface Props {
  summary: StyleSummary;
}

const AUDIT_BADGES: Record<AuditStatus, BadgeProps> = {
  pass: { label: 'Pass', tone: 'success', icon: CircleCheck },
  issues: { label: 'Issues', tone: 'warning', icon: TriangleAlert },
  notRun: { label: 'Not run', tone: 'neutral', icon: CircleDashed },
};

export default memo(function StyleCard({ summary }: Props): ReactElement {
  const { dependencies } = useAppContext();
  const showStyle = useShowStyle();
  const runOperation = useOperation();
  const openStyleMenu = useOpenStyleMenu();
  const title = formatStyleTitle(summary);
  const badge = AUDIT_BADGES[summary.lastAuditStatus];
  const caption = joinCaption(
    formatCount(summary.pieceCount, 'piece'),
    formatEditDate(summary.updatedAt, dependencies.getCurrentDate()),
  );
  const openAction = {
    label: 'Open',
    icon: FolderOpen,
    onPress: () =>
      runOperation({ title: 'Opening', failureMessage: OPEN_FAILURE_MESSAGE }, () =>
        showStyle(summary.id),
      ),
  };

  return (
    <Card isFlush>
      <Touchable
        aria-label={title}
        accessibilityHint={joinCaption(caption, badge.label)}
        onPress={openAction.onPress}
      >
        <StyleDrawing key={summary.updatedAt} styleId={summary.id} height={116} />
        <View style={styles.details}>
          <View style={layout.row}>
            <Text variant="heading" numberOfLines={2} style={layout.shrink}>
              {summary.name}
            </Text>
            <Badge label={summary.revisionLabel} tone="primary" />
          </View>
          <View style={layout.wrappingRow}>
            <Badge {...badge} />
            <Text variant="caption" color="mutedText">
              {caption}
            </Text>
          </View>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          icon={EllipsisVertical}
          label={`Menu for ${title}`}
          variant="plain"
          onPress={() => openStyleMenu(summary, [openAction])}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  details: {
    gap: 6,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: dimensions.control,
  },
  menuButton: { position: 'absolute', right: spacing.xs, bottom: 15 },
});
