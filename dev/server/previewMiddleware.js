const {readFileSync} = require('node:fs');
const path = require('node:path');

const PAGE_FILES = {
  '/preview': 'panel.html',
  '/preview/frame': 'frame.html',
};

/** Adds the browser preview's pages to Metro's middleware, and prints the preview's address. */
function servePreviewPages(metroMiddleware, metroServer) {
  const {port} = metroServer._config.server;
  console.log(`\nSolfari preview: http://127.0.0.1:${port}/preview\n`);
  return (request, response, next) => {
    const pageFile = PAGE_FILES[request.url.split('?')[0]];
    if (!pageFile) {
      return metroMiddleware(request, response, next);
    }
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    return response.end(readFileSync(path.join(__dirname, pageFile)));
  };
}

module.exports = {servePreviewPages};
