/** `npm run inspect -- KIND` prints what the app makes of each JSON line on standard input. */
import { createInterface } from 'node:readline';

import { toFailure } from '@core/failure';

type InspectorModule = { inspectInput(input: unknown): unknown };

const INSPECTORS: Record<string, () => Promise<InspectorModule>> = {
  line: () => import('./line'),
  list: () => import('./list'),
  page: () => import('./page'),
  scan: () => import('./scan'),
  export: () => import('./export'),
};

async function runInspector(kind: string): Promise<number> {
  const inspector = await INSPECTORS[kind]?.();
  if (!inspector) {
    console.error(`Usage: npm run inspect -- ${Object.keys(INSPECTORS).join('|')}`);
    return 2;
  }

  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() === '') continue;
    let output: unknown;
    try {
      output = await inspector.inspectInput(JSON.parse(line));
    } catch (error) {
      const { code } = toFailure(error);
      if (code === 'unexpected') console.error(error);
      output = { error: code };
    }
    await new Promise((resolve) => process.stdout.write(`${JSON.stringify(output)}\n`, resolve));
  }
  return 0;
}

// The explicit exit ends the OCR worker threads.
void runInspector(process.argv[2] ?? '').then((exitCode) => process.exit(exitCode));
