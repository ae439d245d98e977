export const TEST_PASSWORD = 'dapple-demo';

function createTestAccount(id, displayName) {
  return { id, displayName, email: `${id}@example.com`, password: TEST_PASSWORD };
}

/** The seeded accounts. `id` is the user id. */
export const TEST_ACCOUNTS = {
  maya: createTestAccount('maya', 'Maya Lind'),
  ken: createTestAccount('ken', 'Ken Sato'),
  theo: createTestAccount('theo', 'Theo Okafor'),
  walt: createTestAccount('walt', 'Walt Lind'),
  ines: createTestAccount('ines', 'Ines Moreau'),
  // Has a display name, a caption and an album title of the maximum length.
  maximiliana: createTestAccount('maximiliana', 'Maximiliana Wolfeschlegel-Montgomery III'),
};
