const { hash } = require('node:crypto');
const { globSync, readFileSync } = require('node:fs');
const path = require('node:path');

const migrationsDirectory = path.resolve(__dirname, '../src/store/migrations');

/**
 * Babel inlines the .sql migrations, but Metro and Jest key their caches on the importing file
 * alone. Adding this digest to the cache keys makes an edited migration take effect.
 */
function getMigrationsDigest() {
  const sources = globSync('*.sql', { cwd: migrationsDirectory })
    .sort()
    .map((name) => readFileSync(path.join(migrationsDirectory, name)));
  return hash('sha1', Buffer.concat(sources));
}

module.exports = { getMigrationsDigest };
