/**
 * `node --import tsx .ci/check-release.ts` builds the app for iOS, Android and the web and the functions from their
 * release entries, and checks what the bundles contain. It needs no vendor SDK and no network.
 */
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';

import functionsManifest from '../functions/package.json';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/release');
const FUNCTIONS_BUNDLE_PATH = path.join(ROOT_DIRECTORY, 'functions', functionsManifest.main);

const PLATFORMS = ['ios', 'android', 'web'];
const EXPECTED_FONTS = ['Fraunces_600SemiBold', 'Inter_400Regular', 'Inter_600SemiBold'];
const FONT_FILE_TYPES = ['ttf', 'otf', 'woff', 'woff2'];
const TOOLING_PATH = /^(dev|test|bench)\/|^(src|functions)\/.*\/__tests__\//;
const IMPORT_SPECIFIER = /(?<=\b(?:require|require\.resolve|import)\(\s*")[^"]+/g;
const EXACT_VERSION = /^\d+\.\d+\.\d+$/;

const BUILD_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'placeholder',
  LINK_ORIGIN: 'https://app.example.com',
};

function runCommand(command: string, commandArguments: string[]): void {
  const env = { ...process.env, ...BUILD_ENVIRONMENT };
  execFileSync(command, commandArguments, { cwd: ROOT_DIRECTORY, env, stdio: 'inherit' });
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function buildRelease(): void {
  // The Hermes compiler for Linux is built for x86-64 only.
  const bytecodeOptions = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const outputOptions = ['--output-dir', EXPORT_DIRECTORY, '--source-maps', '--dump-assetmap'];
  runCommand('npx', ['expo', 'export', ...outputOptions, ...bytecodeOptions]);
  runCommand('npm', ['run', 'build', '--workspace', 'functions']);
}

/** Returns the sources of a source map as paths from the repository root. The map's paths start at `baseDirectory`. */
function listSourcePaths(mapPath: string, baseDirectory: string): string[] {
  const { sources } = readJson<{ sources: string[] }>(mapPath);
  return sources.map((source) => path.relative(ROOT_DIRECTORY, path.join(baseDirectory, source)));
}

function checkSources(bundleName: string, sourcePaths: string[], entryPath: string): string[] {
  // Without this check, a map that lists its paths in another form would pass.
  if (!sourcePaths.includes(entryPath)) return [`The source map of the ${bundleName} bundle lacks ${entryPath}.`];
  return sourcePaths
    .filter((sourcePath) => TOOLING_PATH.test(sourcePath))
    .map((sourcePath) => `The ${bundleName} bundle contains ${sourcePath}.`);
}

function checkAppSources(platform: string): string[] {
  const bundleDirectory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const sourcePaths = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => listSourcePaths(path.join(bundleDirectory, fileName), ROOT_DIRECTORY));
  return checkSources(platform, sourcePaths, 'index.ts');
}

function checkFonts(): string[] {
  const assets = readJson<Record<string, { name: string; type: string }>>(path.join(EXPORT_DIRECTORY, 'assetmap.json'));
  const fonts = Object.values(assets).filter((asset) => FONT_FILE_TYPES.includes(asset.type));
  const fontNames = [...new Set(fonts.map((font) => font.name))].sort().join(', ');
  const expectedNames = EXPECTED_FONTS.join(', ');
  return fontNames === expectedNames ? [] : [`The app bundles the fonts [${fontNames}], expected [${expectedNames}].`];
}

function checkFunctionsSources(): string[] {
  const sourcePaths = listSourcePaths(`${FUNCTIONS_BUNDLE_PATH}.map`, path.dirname(FUNCTIONS_BUNDLE_PATH));
  return checkSources('functions', sourcePaths, 'functions/src/index.ts');
}

function getPackageName(specifier: string): string {
  return specifier.split('/', specifier.startsWith('@') ? 2 : 1).join('/');
}

/** A deploy installs from functions/package.json alone, without the repository's lockfile. */
function checkFunctionsDependencies(): string[] {
  const versions = new Map(Object.entries(functionsManifest.dependencies));
  const specifiers = readFileSync(FUNCTIONS_BUNDLE_PATH, 'utf8').match(IMPORT_SPECIFIER) ?? [];
  const packageNames = new Set(specifiers.filter((specifier) => !isBuiltin(specifier)).map(getPackageName));
  if (!packageNames.has('firebase-functions')) return ['No import of firebase-functions is in the functions bundle.'];
  return [...packageNames]
    .filter((name) => !EXACT_VERSION.test(versions.get(name) ?? ''))
    .map((name) => `The functions import ${name}, which has no exact version in functions/package.json.`);
}

buildRelease();
const problems = [
  ...PLATFORMS.flatMap(checkAppSources),
  ...checkFonts(),
  ...checkFunctionsSources(),
  ...checkFunctionsDependencies(),
];
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
console.log('The release bundles contain no tooling, only the expected fonts and only pinned imports.');
