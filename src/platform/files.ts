import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileGateway } from '@app-types/dependencies';

export const files: FileGateway = {
  // The file stays in the cache, because the receiving app may read it after the sheet closes.
  async shareFile({ name, content, mimeType, uti }) {
    // Joining path segments would leave "[" and "^" unescaped, which Android's URI parser rejects.
    const file = new File(Paths.cache.uri + encodeURIComponent(name));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
  },

  // No type filter: neither system has a registered type for DXF or RUL files.
  async pickFiles() {
    // Android reads the picked URI directly: Expo Go may not read the copy that the picker makes.
    const copyToCacheDirectory = Platform.OS === 'ios';
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { name, byteCount: file.size, readBytes: () => file.bytes() };
    });
  },
};
