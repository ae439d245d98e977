import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getAppLink, getPhotoPath } from '../../functions/shared/links.js';
import { backend } from '../support/emulatorBackend.js';
import { createTestFriends, createTestPost } from '../support/factories.js';
import { renderApp } from '../support/renderApp.js';

const POSITION = { lat: 38.7167, lng: -9.1333 };
const LISBON = { ...POSITION, placeName: 'Lisbon' };
const ALMADA = { lat: 38.68, lng: -9.157, placeName: 'Almada' };

let owner;
let friend;
let hiddenPostId;

beforeAll(async () => {
  [owner, friend] = await createTestFriends(backend);
  hiddenPostId = await createTestPost(owner, {
    caption: 'Tram 28',
    location: LISBON,
    hideLocation: true,
  });
  await createTestPost(owner, {
    caption: 'Across the river',
    location: ALMADA,
    hideLocation: false,
  });
});

async function openMap(options) {
  await renderApp(options);
  fireEvent.press(await screen.findByRole('tab', { name: 'Map' }));
}

it('check 8: a post with hideLocation shows another user no location and no pin', async () => {
  await renderApp({
    user: friend,
    initialUrl: getAppLink(getPhotoPath(hiddenPostId)),
    locationState: { permission: 'granted', position: POSITION },
  });
  await screen.findByLabelText('Back');
  await screen.findByText('Tram 28');
  expect(screen.queryByText(/Lisbon/)).toBeNull();

  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByRole('tab', { name: 'Map' }));

  await screen.findByText('1 photo within 5 km');
  expect(await screen.findByTestId('map pin')).toHaveAccessibleName(/Almada/);
});

it('opens Photo detail from a pin', async () => {
  await openMap({ user: friend, locationState: { permission: 'granted', position: POSITION } });

  fireEvent.press(await screen.findByTestId('map pin'));

  expect(await screen.findByText('Across the river')).toBeOnTheScreen();
});

it('shows public photos around a typed place when signed out and without permission', async () => {
  // Both presets share one backend, so each posts in its own city.
  const [text, suggestion, location] = Platform.select({
    ios: ['portland or', 'Oregon, United States', { lat: 45.52, lng: -122.68 }],
    android: ['portland me', 'Maine, United States', { lat: 43.66, lng: -70.26 }],
  });
  await createTestPost(owner, { visibility: 'public', location, hideLocation: false });
  await openMap({ locationState: { permission: 'denied' } });

  fireEvent.changeText(await screen.findByLabelText('Search a place'), text);
  fireEvent.press((await screen.findAllByText(suggestion))[0]);

  expect(await screen.findByText(/^\d+ photos? within 5 km of Portland$/)).toBeOnTheScreen();
});
