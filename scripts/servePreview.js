// Serves dev/dist on loopback for the browser tests, the screenshots and the benchmark.
const path = require('node:path');

const sirv = require('sirv');

const PREVIEW_DIRECTORY = path.join(__dirname, '../dev/dist');
const port = Number(process.argv[2]);

require('node:http')
  .createServer(sirv(PREVIEW_DIRECTORY, { dev: true, single: true }))
  .listen(port, '127.0.0.1');
