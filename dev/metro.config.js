const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const serveStatic = require('serve-static');

const config = getDefaultConfig(__dirname);
const serveSqliteFiles = serveStatic(path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')));

config.watchFolders = ['assets', 'node_modules', 'src'].map((directory) =>
  path.join(__dirname, '..', directory),
);
// `public/sqlite-worker.js` imports SQLite as a plain module, outside the bundle.
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  serveSqliteFiles(request, response, () => middleware(request, response, next));

module.exports = config;
