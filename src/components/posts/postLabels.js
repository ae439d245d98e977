export const VISIBILITY_LABELS = {
  public: 'Public',
  friends: 'Friends',
  album: 'Album',
  private: 'Only me',
};

/** Returns what a screen reader announces for a post's photo. */
export function getPhotoLabel(post) {
  return post.caption ? `Photo: ${post.caption}` : 'Photo';
}
