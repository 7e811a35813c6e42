import type { FileGateway } from '@app-types/dependencies';
import type { OutputFile, PickedFile } from '@app-types/files';

export interface FakeFiles extends FileGateway {
  readonly sharedFiles: OutputFile[];
  failNextWrite(): void;
  /** Sets the result of the next `pickFiles`. Without it the user cancels. */
  queuePick(files: PickedFile[]): void;
}

export function createFakeFiles(): FakeFiles {
  const sharedFiles: OutputFile[] = [];
  const queuedPicks: PickedFile[][] = [];
  const queuedErrors: Error[] = [];
  return {
    sharedFiles,
    failNextWrite() {
      queuedErrors.push(new Error('File write failed: failNextWrite was called'));
    },
    queuePick(files) {
      queuedPicks.push(files);
    },
    async shareFile(file) {
      if (queuedErrors.length > 0) throw queuedErrors.shift();
      sharedFiles.push(file);
    },
    pickFiles: async () => queuedPicks.shift() ?? [],
  };
}

export function buildPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}
