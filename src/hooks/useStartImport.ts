import { useNavigation } from '@react-navigation/native';

import type { ImportTarget } from '@app-types/import';

import { useAppContext } from './useAppContext';
import { usePickFiles } from './usePickFiles';

/** Returns a function that opens the file picker and then the import preview. */
export function useStartImport(): (target: ImportTarget) => void {
  const navigation = useNavigation();
  const { importStore } = useAppContext();
  const pickFiles = usePickFiles();

  return (target) => {
    pickFiles((files) => {
      importStore.getState().setPickedFiles(files);
      navigation.navigate('Import', { target });
    });
  };
}
