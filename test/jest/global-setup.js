const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** Points `os.tmpdir()` at a directory of this run's own, and removes it when Jest exits. */
module.exports = function redirectTemporaryDirectory() {
  const runDirectory = mkdtempSync(path.join(tmpdir(), 'jest-run-'));
  process.env.TMPDIR = runDirectory;
  process.env.TEMP = runDirectory;
  process.once('exit', () => rmSync(runDirectory, { recursive: true, force: true }));
};
