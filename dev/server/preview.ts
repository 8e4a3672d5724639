import { PORT } from './port';
import { createPreviewServer } from './previewServer';

createPreviewServer().listen(PORT, '127.0.0.1', () => {
  console.log(`Crimpsheet is at http://localhost:${PORT}`);
});
