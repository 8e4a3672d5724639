const path = require('node:path');
const { require: requireTypeScript } = require('tsx/cjs/api');
const { createMetroConfig } = require('../scripts/createMetroConfig');

const { withPdfEndpoint } = requireTypeScript('./server/pdfEndpoint.ts', __filename);

const config = createMetroConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = withPdfEndpoint;

module.exports = config;
