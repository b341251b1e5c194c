import { copyFile, mkdir, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context, type Plugin } from 'esbuild';

import { ROOT_DIRECTORY } from './paths';
import type { Service } from './service';

const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');

/** Writes the bundle only when its content has changed, because a reload restarts every function. */
function createOutputPlugin(onChange?: () => Promise<void>): Plugin {
  let writtenHash: string | null = null;
  return {
    name: 'write-changed-bundle',
    setup(build) {
      build.onEnd(async ({ outputFiles: [bundle] = [] }) => {
        if (!bundle || bundle.hash === writtenHash) return;
        const isRebuild = writtenHash !== null;
        await writeFile(bundle.path, bundle.contents);
        writtenHash = bundle.hash;
        if (isRebuild) await onChange?.();
      });
    },
  };
}

/**
 * Creates a functions package from the dev entry in `outputDirectory`. With `onChange`, the sources are watched and it
 * is called after each rebuild.
 */
export async function bundleFunctions(outputDirectory: string, onChange?: () => Promise<void>): Promise<Service> {
  await mkdir(path.join(outputDirectory, 'lib'), { recursive: true });
  await copyFile(path.join(FUNCTIONS_DIRECTORY, 'package.json'), path.join(outputDirectory, 'package.json'));
  // npm installs a package there when its version differs from the one in the root.
  await symlink(path.join(FUNCTIONS_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'));

  const bundler = await context({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [path.join(__dirname, 'functions-entry.ts')],
    outfile: path.join(outputDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    packages: 'external',
    write: false,
    plugins: [createOutputPlugin(onChange)],
  });
  try {
    await bundler.rebuild();
    if (onChange) await bundler.watch();
  } catch (error) {
    await bundler.dispose();
    throw error;
  }
  return { stop: () => bundler.dispose() };
}
