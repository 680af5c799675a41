/** Page size and margin, in points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Exported files stay in the app's cache until `deleteExportedFiles` removes them. */
export interface FileService {
  /** Writes `text` as UTF-8 and returns the file's URI. */
  writeTextFile(fileName: string, text: string): Promise<string>;
  /** Prints `html` to a PDF and returns the file's URI. */
  writePdfFile(fileName: string, html: string, page: PageLayout): Promise<string>;
  /** Resolves when the share sheet closes, whether or not the user chose a destination. */
  shareFile(uri: string, mimeType: string): Promise<void>;
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  getAvailableBytes(): number;
  deleteExportedFiles(): void;
}
