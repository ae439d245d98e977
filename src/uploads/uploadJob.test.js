import { getUnusedNewAlbumId } from './uploadJob.js';

describe('the album of a cancelled job', () => {
  const NEW_ALBUM_OPTIONS = { albumId: 'coast', newAlbum: { title: 'Coast' } };
  const cancelledJob = { state: 'cancelled', draftShareOptions: NEW_ALBUM_OPTIONS };

  it('is unused if the job was to create it', () => {
    expect(getUnusedNewAlbumId(cancelledJob, [cancelledJob])).toBe('coast');
  });

  it('is kept while another job adds to it', () => {
    const otherJob = { state: 'failed', draftShareOptions: NEW_ALBUM_OPTIONS };

    expect(getUnusedNewAlbumId(cancelledJob, [cancelledJob, otherJob])).toBeNull();
  });

  it('is kept if it existed before the job', () => {
    const job = { state: 'cancelled', draftShareOptions: { albumId: 'coast', newAlbum: null } };

    expect(getUnusedNewAlbumId(job, [job])).toBeNull();
  });
});
