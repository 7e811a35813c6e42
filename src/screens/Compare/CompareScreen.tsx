import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import type { RootStackParamList } from '@app-types/navigation';
import Button from '@components/shared/buttons/Button';
import MessageCard from '@components/shared/feedback/MessageCard';
import Screen from '@components/shared/screen/Screen';
import ScreenHeader from '@components/shared/screen/ScreenHeader';
import StyleChooserSheet from '@components/style/StyleChooserSheet';
import { useAppContext } from '@hooks/useAppContext';
import { useOpenOverlay } from '@hooks/useOverlay';
import { formatStyleTitle } from '@services/records/labels';
import { layout } from '@theme/layout';

import ComparisonLoader from './components/ComparisonLoader';
import OtherStyleButton from './components/OtherStyleButton';

type Props = NativeStackScreenProps<RootStackParamList, 'Compare'>;

export default function CompareScreen({ route }: Props): ReactElement {
  const { styleId } = route.params;
  const openOverlay = useOpenOverlay();
  const summaries = useStore(useAppContext().styleListStore, (state) => state.summaries);
  const style = summaries.find(({ id }) => id === styleId);
  const [otherStyleId, setOtherStyleId] = useState(style?.parentStyleId);
  const otherStyle = summaries.find(({ id }) => id === otherStyleId);

  function chooseOtherStyle(): void {
    openOverlay(
      <StyleChooserSheet
        title="Compare with"
        currentStyleId={styleId}
        onChoose={({ id }) => setOtherStyleId(id)}
      />,
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Compare" caption={style && formatStyleTitle(style)} />
      {otherStyle ? (
        <>
          <OtherStyleButton otherStyle={otherStyle} onPress={chooseOtherStyle} />
          <ComparisonLoader
            key={otherStyle.id}
            beforeStyleId={otherStyle.id}
            afterStyleId={styleId}
          />
        </>
      ) : (
        <ScrollView contentContainerStyle={layout.scrollContent}>
          {summaries.length > 1 ? (
            <MessageCard
              icon={GitCompareArrows}
              title="Choose a style to compare"
              message="This style has no earlier revision on this phone. Pieces, points and sizes are matched by name."
            >
              <Button label="Choose a style" onPress={chooseOtherStyle} />
            </MessageCard>
          ) : (
            <MessageCard
              icon={GitCompareArrows}
              title="No other style yet"
              message="Duplicate this style as a revision, or import another style, to see what differs between them."
            />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}
