import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Holds every generated file of the local backend. Git ignores it. */
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
