import Constants from 'expo-constants';
import Scissors from 'lucide-react-native/icons/scissors';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Card from '@components/shared/content/Card';
import IconCircle from '@components/shared/content/IconCircle';
import SectionHeading from '@components/shared/content/SectionHeading';
import TitleBlock from '@components/shared/content/TitleBlock';
import { PHYSICAL_SAMPLE_NOTICE } from '@services/records/labels';
import { layout } from '@theme/layout';
import { spacing } from '@theme/theme';

const STATEMENTS = [
  {
    icon: ShieldCheck,
    tone: 'success',
    title: 'Your patterns stay with you',
    text: 'Sizerun has no account, ads or tracking, and sends nothing anywhere. Your phone’s own backup may include your styles.',
  },
  { icon: Scissors, tone: 'warning', title: 'Sew a sample first', text: PHYSICAL_SAMPLE_NOTICE },
] as const;

export default function AboutCard(): ReactElement {
  return (
    <Card>
      <SectionHeading
        title="About Sizerun"
        note={`Version ${Constants.expoConfig?.version ?? ''}`}
      />
      {STATEMENTS.map(({ icon, tone, title, text }) => (
        <View key={title} style={[layout.topAlignedRow, styles.statement]}>
          <IconCircle icon={icon} tone={tone} />
          <TitleBlock title={title} caption={text} variant="strong" maxLineCount={8} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  statement: { gap: spacing.md },
});
