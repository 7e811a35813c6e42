export interface InputFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

/** A file chosen in the system picker. Its size is known before its content is read. */
export interface PickedFile {
  readonly name: string;
  readonly byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface OutputFile {
  readonly name: string;
  readonly mimeType: string;
  /** The iOS uniform type identifier. */
  readonly uti: string;
  /** A string is written as UTF-8. */
  readonly content: string | Uint8Array;
}
