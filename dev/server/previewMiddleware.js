const {readFileSync} = require('node:fs');
const path = require('node:path');
const {parseArgs} = require('node:util');

const DEFAULT_PORT = '8081';

const FILES_BY_PATH = {
  '/preview': ['panel.html', 'text/html'],
  '/preview/panel.js': ['panel.js', 'text/javascript'],
  '/preview/devices.json': ['devices.json', 'application/json'],
  '/preview/frame': ['frame.html', 'text/html'],
  '/preview/frame.js': ['frame.js', 'text/javascript'],
};

function printPreviewAddress() {
  const {values} = parseArgs({
    strict: false,
    options: {port: {type: 'string', default: DEFAULT_PORT}},
  });
  console.log(`\nSolfari preview: http://127.0.0.1:${values.port}/preview\n`);
}

/** Adds the browser preview's pages to Metro's middleware. */
function servePreviewPages(metroMiddleware) {
  printPreviewAddress();
  return (request, response, next) => {
    const file = FILES_BY_PATH[request.url.split('?')[0]];
    if (!file) {
      return metroMiddleware(request, response, next);
    }
    const [fileName, contentType] = file;
    response.setHeader('Content-Type', `${contentType}; charset=utf-8`);
    return response.end(readFileSync(path.join(__dirname, fileName)));
  };
}

module.exports = {servePreviewPages};
