export type PickedFile = {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Deletes the app's copy. The file that the user picked is not affected. */
  deleteCopy(): void;
};

/** A share method resolves when the share sheet closes, whether or not the user sent the file. */
export type FileService = {
  shareText(file: { baseName: string; extension: 'json' | 'csv'; text: string }): Promise<void>;
  /** Renders `html` on A4 pages. */
  sharePdf(file: { baseName: string; html: string }): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteTemporaryFiles(): Promise<void>;
};
