import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const DIST_DIRECTORY = path.join(__dirname, '..', 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const MEGABYTE = 1_000_000;
const MAX_ANDROID_BYTES = 6.5 * MEGABYTE;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

/** Source map paths start at the repository root. */
const DEV_SOURCE_PATTERN = /^\/?dev\/|node_modules\/(storey-dev|sql\.js)\//;

type Platform = (typeof PLATFORMS)[number];

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function readPlatformExport(platform: Platform): PlatformExport {
  const metadataPath = path.join(DIST_DIRECTORY, 'metadata.json');
  assert(existsSync(metadataPath), `${metadataPath} does not exist. Run \`npm run build\` first.`);
  const { fileMetadata } = JSON.parse(readFileSync(metadataPath, 'utf8')) as {
    fileMetadata: Partial<Record<Platform, PlatformExport>>;
  };
  const platformExport = fileMetadata[platform];
  assert(platformExport, `${metadataPath} lists no ${platform} bundle.`);
  return platformExport;
}

function checkHermesBundles(): void {
  for (const platform of PLATFORMS) {
    const { bundle } = readPlatformExport(platform);
    const magicHex = readFileSync(path.join(DIST_DIRECTORY, bundle)).toString('hex', 0, 8);
    assert(magicHex === HERMES_MAGIC_HEX, `${bundle} is not Hermes bytecode.`);
  }
}

function checkAndroidSize(): void {
  const { bundle, assets } = readPlatformExport('android');
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const totalBytes = [...filePaths]
    .map((filePath) => statSync(path.join(DIST_DIRECTORY, filePath)).size)
    .reduce((sum, sizeBytes) => sum + sizeBytes);
  const summary = `${(totalBytes / MEGABYTE).toFixed(2)} MB (limit ${MAX_ANDROID_BYTES / MEGABYTE} MB)`;
  console.log(`Android bytecode and assets: ${summary}`);
  assert(totalBytes <= MAX_ANDROID_BYTES, `The Android export is too large: ${summary}.`);
}

function checkBundleSources(): void {
  for (const platform of PLATFORMS) {
    const { bundle } = readPlatformExport(platform);
    const sourceMap = readFileSync(path.join(DIST_DIRECTORY, `${bundle}.map`), 'utf8');
    const { sources } = JSON.parse(sourceMap) as { sources: string[] };
    assert(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts.`);
    const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
    assert(devSources.length === 0, `The ${platform} bundle contains ${devSources.join(', ')}.`);
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
}

checkHermesBundles();
checkAndroidSize();
checkBundleSources();
