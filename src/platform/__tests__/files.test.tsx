import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from '../files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(),
  Paths: { cache: { uri: 'file:///cache/' } },
}));

const CSV_FILE = {
  name: 'Bodice-rules.csv',
  mimeType: 'text/csv',
  uti: 'public.comma-separated-values-text',
  content: 'piece,point',
};
const CSV_URI = 'file:///cache/Bodice-rules.csv';

const contentByUri = new Map<string, string | Uint8Array>();

function createFakeFile(uri: string) {
  return {
    uri,
    size: contentByUri.get(uri)?.length ?? 0,
    create({ overwrite = false } = {}) {
      if (contentByUri.has(uri) && !overwrite) throw new Error(`A file exists at uri ${uri}`);
      contentByUri.set(uri, '');
    },
    write: (content: string | Uint8Array) => contentByUri.set(uri, content),
    bytes: async () => contentByUri.get(uri),
  };
}

const FileMock = File as unknown as jest.Mock;

beforeEach(() => {
  jest.resetAllMocks();
  contentByUri.clear();
  FileMock.mockImplementation(createFakeFile);
});

describe('shareFile', () => {
  it('shares the file with its MIME type and UTI', async () => {
    await files.shareFile(CSV_FILE);
    expect(shareAsync).toHaveBeenCalledWith(CSV_URI, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
      dialogTitle: 'Bodice-rules.csv',
    });
  });

  it('leaves the file in the cache for the receiving app', async () => {
    await files.shareFile(CSV_FILE);
    expect(contentByUri.get(CSV_URI)).toBe('piece,point');
  });

  it('replaces an earlier export of the same name', async () => {
    await files.shareFile(CSV_FILE);
    await files.shareFile({ ...CSV_FILE, content: 'piece' });
    expect(contentByUri.get(CSV_URI)).toBe('piece');
  });

  it('percent-encodes the characters that a URI cannot hold', async () => {
    await files.shareFile({ ...CSV_FILE, name: 'Été [v^2].csv' });
    expect([...contentByUri.keys()]).toEqual(['file:///cache/%C3%89t%C3%A9%20%5Bv%5E2%5D.csv']);
  });

  it('rejects without opening the share sheet when the write fails', async () => {
    FileMock.mockImplementation((uri: string) => ({
      ...createFakeFile(uri),
      write() {
        throw new Error('No space left on device');
      },
    }));
    await expect(files.shareFile(CSV_FILE)).rejects.toThrow('No space left');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('pickFiles', () => {
  const bytes = new Uint8Array([1, 2, 3]);

  beforeEach(() => {
    const uri = 'file:///cache/DocumentPicker/1234.dxf';
    contentByUri.set(uri, bytes);
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ name: 'Coat.dxf', uri, lastModified: 0 }] });
  });

  it('gives the original name, and the size of the cached copy', async () => {
    expect(await files.pickFiles()).toMatchObject([{ name: 'Coat.dxf', byteCount: 3 }]);
  });

  it('reads the bytes on request', async () => {
    const [file] = await files.pickFiles();
    expect(await file.readBytes()).toEqual(bytes);
  });

  it('gives no file when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await files.pickFiles()).toEqual([]);
  });
});
