const MEGABYTE = 1024 * 1024;

export const MAX_IMAGE_EDGE_PX = 1600;
export const THUMBNAIL_EDGE_PX = 480;
export const MAX_IMAGE_BYTES = 5 * MEGABYTE;
export const MAX_BULK_FILE_BYTES = 500 * MEGABYTE;

/**
 * In Firestore, a media path is the path of a manifest `{household_id, created_by, size, chunk_count}` that is written
 * after its chunks `<path>/chunks/<index>` `{household_id, created_by, base64}`. Every chunk but the last holds this
 * many bytes, which are 900,000 characters. A chunk is text because Firestore's React Native build overflows the stack
 * when it decodes a bytes field of more than about 128 KB.
 */
export const MEDIA_CHUNK_BYTES = 675_000;

/** Manifests and chunks of scan images and bulk files also hold the timestamp `expires_at`, for the TTL policy. */
export const TEMPORARY_MEDIA_LIFETIME_MS = 3 * 24 * 60 * 60 * 1000;

const MEDIA_KINDS = ['photo', 'thumbnail', 'scan', 'bulk'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export interface MediaAddress {
  householdId: string;
  kind: MediaKind;
  /** For a bulk file, the id of its import job. A thumbnail has the id of its photo. */
  id: string;
}

export function buildMediaPath({ householdId, kind, id }: MediaAddress): string {
  return `households/${householdId}/media/${kind}-${id}`;
}

export function parseMediaPath(path: string): MediaAddress | null {
  const [, householdId, prefix, id] = /^households\/([\w-]+)\/media\/([a-z]+)-([\w-]{1,128})$/.exec(path) ?? [];
  const kind = MEDIA_KINDS.find((candidate) => candidate === prefix);
  return householdId && kind && id ? { householdId, kind, id } : null;
}

export function getThumbnailPath(photoPath: string): string {
  return photoPath.replace('/media/photo-', '/media/thumbnail-');
}
