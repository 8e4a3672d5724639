import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { withPdfEndpoint } from './pdfEndpoint';
import { PORT } from './port';

// `dev` looks each file up per request, so a rebuild needs no restart.
const serveBuild = sirv(path.resolve(__dirname, '../dist'), {
  single: true,
  dev: true,
  etag: true,
});

createServer(withPdfEndpoint(serveBuild)).listen(PORT, '127.0.0.1', () => {
  console.log(`Crimpsheet is at http://localhost:${PORT}`);
});
