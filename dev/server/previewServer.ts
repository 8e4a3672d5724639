import { createServer } from 'node:http';
import type { Server } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { withPdfEndpoint } from './pdfEndpoint';

/** Serves the output of `npm run build:web`, with the PDF endpoint. */
export function createPreviewServer(): Server {
  // `dev` looks each file up per request, so a rebuild needs no restart.
  const serveBuild = sirv(path.resolve(__dirname, '../dist'), {
    single: true,
    dev: true,
    etag: true,
  });
  return createServer(withPdfEndpoint(serveBuild));
}
