function defineAlbums(albums) {
  return Object.fromEntries(
    Object.entries(albums).map(([key, album]) => [key, { id: `seed-${key}`, roles: {}, ...album }]),
  );
}

/** `roles` maps member ids to roles. The other fields, but `ownerId`, go to `albums.create`. */
export const SEED_ALBUMS = defineAlbums({
  recipes: {
    ownerId: 'maya',
    title: 'Recipes to keep',
    visibility: 'private',
    contributorMode: 'owner',
  },
  dogs: {
    ownerId: 'maya',
    title: 'Pepper and Clove',
    description: 'Two spaniels, no manners.',
    visibility: 'friends',
    contributorMode: 'owner',
  },
  longest: {
    ownerId: 'maximiliana',
    title: 'Every ridge, meadow and larch forest that we crossed between September and March',
    description: 'Six months on foot, in the order that we walked it.',
    visibility: 'public',
    contributorMode: 'members',
    roles: { maya: 'viewer' },
  },
  studio: {
    ownerId: 'ken',
    title: 'In the studio',
    visibility: 'public',
    contributorMode: 'owner',
  },
  goldenHour: {
    ownerId: 'ken',
    title: 'Golden hour',
    description: 'The last hour of light, from wherever you are. Add yours.',
    visibility: 'public',
    contributorMode: 'anyone',
  },
  trails: {
    ownerId: 'theo',
    title: 'Sunday trails',
    description: 'Out by eight, back for lunch.',
    visibility: 'members',
    contributorMode: 'members',
    roles: { maya: 'contributor', ken: 'contributor' },
  },
  colorHunt: {
    ownerId: 'maya',
    title: 'Color hunt',
    description: 'One color a week. Everyone is welcome.',
    visibility: 'public',
    contributorMode: 'anyone',
  },
  weekend: {
    ownerId: 'maya',
    title: 'Sierra weekend',
    description: 'Three days, one cabin, four cameras.',
    visibility: 'members',
    contributorMode: 'members',
    location: { lat: 38.9332, lng: -119.9844, placeName: 'Lake Tahoe' },
    roles: { ken: 'contributor', theo: 'contributor', walt: 'viewer' },
  },
});
