// Fails if the source map of a bundle in dist/ lists development code.
import { globSync, readFileSync } from 'node:fs';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench|scripts)\//;

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  // Guards the check itself against a change in how Metro writes source paths.
  if (!sources.includes('/index.ts')) {
    throw new Error(`The ${platform} source map does not list /index.ts`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, no development code`);
}

function readBundleSources(platform: string): string[] {
  return globSync(`dist/_expo/static/js/${platform}/*.map`).flatMap((path) => {
    const sourceMap = JSON.parse(readFileSync(path, 'utf8')) as { sources: string[] };
    return sourceMap.sources.map((source) => source.replaceAll('\\', '/'));
  });
}
