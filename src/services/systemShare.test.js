import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { systemShare } from './systemShare.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LINK = 'https://links.example.com/photos/1';

it.each([
  ['ios', { url: LINK }],
  ['android', { message: LINK }],
])('shares a link on %s as %j', async (platform, expectedContent) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await systemShare.shareLink(LINK);

  expect(share).toHaveBeenLastCalledWith(expectedContent);
});

it('shares a file with its type for both platforms', async () => {
  await systemShare.shareFile('file:///export.jpg');

  expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///export.jpg', {
    mimeType: 'image/jpeg',
    UTI: 'public.jpeg',
  });
});
