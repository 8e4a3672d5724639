import type { DatabaseConnection } from './db/connection';
import type { DocumentPicker } from './files/documentPicker';
import type { FileExporter } from './files/fileExporter';
import type { FileStore } from './files/fileStore';
import type { Printer } from './pdf/printer';
import type { ImageService } from './photos/imageService';

/** Everything that the app needs from its platform. An entry point hands it to `App`. */
export interface Services {
  openDatabase(): Promise<DatabaseConnection>;
  createId(): string;
  openSystemSettings(): Promise<void>;
  files: FileStore;
  images: ImageService;
  printer: Printer;
  exporter: FileExporter;
  documents: DocumentPicker;
}
