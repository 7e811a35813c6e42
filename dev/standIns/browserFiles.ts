import type { FileGateway } from '@app-types/dependencies';
import type { PickedFile } from '@app-types/files';

/** Sharing downloads the file, and picking uses a file input. */
export const browserFiles: FileGateway = {
  async shareFile({ name, content, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    link.download = name;
    link.click();
  },

  pickFiles() {
    const input = document.createElement('input');
    input.type = 'file';
    input.multiple = true;
    return new Promise((resolve) => {
      input.onchange = () => resolve(Array.from(input.files ?? [], toPickedFile));
      input.oncancel = () => resolve([]);
      input.click();
    });
  },
};

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
