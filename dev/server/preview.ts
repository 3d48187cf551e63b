import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { handleDevRequest } from './middleware.ts';
import { getServerPort } from './port.ts';

const HOST = '127.0.0.1';

const siteDirectory = path.resolve(import.meta.dirname, '../dist');
if (!existsSync(siteDirectory)) {
  console.error(`${siteDirectory} does not exist. Run "npm run build:web" first.`);
  process.exit(1);
}

// `dev` reads files on each request, so a rebuild needs no restart.
const serveSite = sirv(siteDirectory, { single: true, dev: true, dotfiles: true });
const port = getServerPort();

createServer((request, response) => {
  handleDevRequest(request, response, () => {
    serveSite(request, response);
  });
}).listen(port, HOST, () => {
  console.log(`Rent Ledger: http://${HOST}:${port}`);
});
