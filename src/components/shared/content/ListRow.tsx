import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { dimensions, spacing, type Tone } from '@theme/theme';

import IconCircle from './IconCircle';
import RowChevron from './RowChevron';
import TitleBlock from './TitleBlock';
import Touchable from '../buttons/Touchable';

export interface ListRowProps extends AccessibilityProps {
  label: string;
  onPress(): void;
  caption?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Drawn before the label, such as a thumbnail. */
  leading?: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tappable row without horizontal padding, for a card or a sheet. */
export default function ListRow({
  label,
  caption,
  icon,
  tone,
  leading,
  trailing = <RowChevron />,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={caption}
      style={[styles.row, style]}
      {...touchableProps}
    >
      {icon && <IconCircle icon={icon} tone={tone} />}
      {leading}
      <TitleBlock
        title={label}
        caption={caption}
        variant="strong"
        color={tone === 'danger' ? 'danger' : 'text'}
      />
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: dimensions.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
});
