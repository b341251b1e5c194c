/**
 * `npm run export:web [-- OUTPUT_DIRECTORY]` exports the Expo project in the working directory for the web, with a
 * service worker that lets the app start offline.
 */
import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generateSW } from 'workbox-build';

const MAX_CACHED_FILE_BYTES = 16 * 1024 * 1024;
const REGISTRATION_SCRIPT = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));</script>`;

async function exportWebApp(outputDirectory: string): Promise<void> {
  const exportArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...exportArguments], { stdio: 'inherit' });

  await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*.{html,js,css,ttf,ico}'],
    // The default would skip the fonts, which are exported below assets/node_modules/.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_CACHED_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/\.well-known\//],
    swDest: path.join(outputDirectory, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });

  const indexPath = path.join(outputDirectory, 'index.html');
  const html = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, html.replace('</body>', `${REGISTRATION_SCRIPT}</body>`));
}

void exportWebApp(process.argv[2] ?? 'dist');
