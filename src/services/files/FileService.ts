export interface FileService {
  deleteExportedFiles(): void;
}
