import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import type { RootStackParamList } from '@app-types/navigation';
import Button from '@components/shared/buttons/Button';
import MessageCard from '@components/shared/feedback/MessageCard';
import ProgressCard from '@components/shared/feedback/ProgressCard';
import Screen from '@components/shared/screen/Screen';
import ScreenHeader from '@components/shared/screen/ScreenHeader';
import { useAppContext } from '@hooks/useAppContext';
import { usePickFiles } from '@hooks/usePickFiles';
import { layout } from '@theme/layout';

import FormatsCard from './components/FormatsCard';
import ImportPreview from './components/ImportPreview';
import { useParsedImport } from './hooks/useParsedImport';

type Props = NativeStackScreenProps<RootStackParamList, 'Import'>;

export default function ImportScreen({ route }: Props): ReactElement {
  const { pickedFiles, setPickedFiles } = useStore(useAppContext().importStore);
  const pickFiles = usePickFiles();
  const state = useParsedImport(pickedFiles);

  if (state.status === 'parsed') {
    return (
      <Screen isEdgeToEdge>
        <ImportPreview source={state.source} content={state.content} target={route.params.target} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Import" caption={pickedFiles.map(({ name }) => name).join(' + ')} />
      <ScrollView contentContainerStyle={layout.scrollContent}>
        {state.status === 'reading' ? (
          <ProgressCard title="Reading the file" fraction={state.fraction} />
        ) : (
          <>
            <MessageCard
              icon={FileX}
              tone="danger"
              title="Could not import"
              message={state.message}
            >
              <Button
                label="Choose another file"
                icon={FolderOpen}
                onPress={() => pickFiles(setPickedFiles)}
              />
            </MessageCard>
            <FormatsCard />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}
