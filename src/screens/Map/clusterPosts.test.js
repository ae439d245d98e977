import { clusterPosts } from './clusterPosts.js';

// At zoom 10 the equator is 262,144 points long, so these posts are 40 points apart.
const POSTS = [
  { lat: 0, lng: 0 },
  { lat: 0, lng: (360 * 40) / 262_144 },
];

it('groups pins that are 40 points apart', () => {
  expect(clusterPosts(POSTS, 10)).toHaveLength(1);
});

it('separates them half a zoom level higher, where they are 57 points apart', () => {
  expect(clusterPosts(POSTS, 10.5)).toHaveLength(2);
});

it('returns a splitZoom that separates a group made between two zoom levels', () => {
  const [group] = clusterPosts(POSTS, 8.5);

  expect(clusterPosts(POSTS, group.splitZoom)).toHaveLength(2);
});
