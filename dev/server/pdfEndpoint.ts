import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { PDF_ENDPOINT_PATH } from '../pdfRequest';
import type { PdfRequest } from '../pdfRequest';
import { printWithChromium } from './printWithChromium';

type Middleware = (request: IncomingMessage, response: ServerResponse, next?: () => void) => void;

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

function isSameOriginPost({ method, headers: { host = '', origin } }: IncomingMessage): boolean {
  return method === 'POST' && LOOPBACK_HOST.test(host) && origin === `http://${host}`;
}

async function handlePdfRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  if (!isSameOriginPost(request)) {
    response.writeHead(403).end('Only a same-origin POST on loopback is accepted');
    return;
  }
  try {
    const { html, layout } = (await json(request)) as PdfRequest;
    const pdf = await printWithChromium(html, layout);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    console.error(error);
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

/** Serves the PDF endpoint, and passes every other request to `middleware`. */
export function withPdfEndpoint(middleware: Middleware): Middleware {
  return (request, response, next) => {
    if (request.url === PDF_ENDPOINT_PATH) void handlePdfRequest(request, response);
    else middleware(request, response, next);
  };
}
