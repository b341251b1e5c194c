import { buildMediaPath, parseMediaPath } from '../media-path';

describe('parseMediaPath', () => {
  it('is the inverse of buildMediaPath', () => {
    const address = { householdId: 'home', kind: 'scan', id: 'a-1' } as const;
    expect(parseMediaPath(buildMediaPath(address))).toEqual(address);
  });

  it.each(['households/home/media/video-1', 'households/home/media/photo-1/chunks/0', 'households/../media/photo-1'])(
    'rejects %s',
    (path) => {
      expect(parseMediaPath(path)).toBeNull();
    },
  );
});
