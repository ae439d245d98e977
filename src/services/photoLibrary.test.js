// The native modules are replaced by mocks with the result shapes of their Swift and Kotlin sources.
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';

import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { photoLibrary } from './photoLibrary.js';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { exists: true, delete: () => mockDeleteFile(uri) };
  },
}));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker');
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const GRANTED = { granted: true, status: 'granted' };
const DENIED = { granted: false, status: 'denied' };
const ASSET = { uri: 'file:///cache/picked.heic', exif: null };

function mockNativeImages(size = { width: 4096, height: 3072 }) {
  const source = { release: jest.fn() };
  const image = {
    ...size,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/copy' })),
  };
  const context = {
    release: jest.fn(),
    crop: jest.fn(() => context),
    renderAsync: async () => image,
  };
  Image.loadAsync.mockResolvedValue(source);
  ImageManipulator.manipulate.mockReturnValue(context);
  return { source, context, image };
}

beforeEach(() => {
  jest.resetAllMocks();
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  MediaLibrary.requestPermissionsAsync.mockResolvedValue(GRANTED);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  MediaLibrary.Asset.create.mockResolvedValue({ id: 'asset' });
});

it.each([
  [
    'pickPhotos',
    ImagePicker.requestMediaLibraryPermissionsAsync,
    ErrorCode.LIBRARY_PERMISSION_DENIED,
  ],
  ['takePhoto', ImagePicker.requestCameraPermissionsAsync, ErrorCode.CAMERA_PERMISSION_DENIED],
  ['saveToGallery', MediaLibrary.requestPermissionsAsync, ErrorCode.GALLERY_PERMISSION_DENIED],
])('%s rejects when its permission is denied', async (method, requestPermission, errorCode) => {
  requestPermission.mockResolvedValue(DENIED);

  await expect(photoLibrary[method]({})).rejects.toMatchObject({ errorCode });
});

it.each([
  ['pickPhotos', ImagePicker.launchImageLibraryAsync, ErrorCode.PHOTO_UNREADABLE],
  ['takePhoto', ImagePicker.launchCameraAsync, ErrorCode.CAMERA_UNAVAILABLE],
  ['transcodePhoto', Image.loadAsync, ErrorCode.PHOTO_UNREADABLE],
  ['saveToGallery', MediaLibrary.Asset.create, ErrorCode.STORAGE_WRITE_FAILED],
])('%s converts a native exception to an error code', async (method, nativeFunction, errorCode) => {
  nativeFunction.mockRejectedValue(new Error('native exception'));

  await expect(photoLibrary[method]({}, {})).rejects.toMatchObject({ errorCode });
});

describe('pickPhotos', () => {
  it('returns each URI with the location of its GPS tags', async () => {
    const exif = { GPSLatitude: 41.22, GPSLongitude: 96.07, GPSLongitudeRef: 'W' };
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...ASSET, exif }] });

    expect(await photoLibrary.pickPhotos({ maxCount: 1 })).toEqual([
      { uri: ASSET.uri, location: { lat: 41.22, lng: -96.07 } },
    ]);
  });

  it('opens the picker when access is limited to selected photos', async () => {
    const permission = { ...GRANTED, accessPrivileges: 'limited' };
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(permission);

    expect(await photoLibrary.pickPhotos({ maxCount: 1 })).toHaveLength(1);
  });

  it('returns no photos when the picker is cancelled', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoLibrary.pickPhotos({ maxCount: 1 })).toEqual([]);
  });

  it('requests up to maxCount files without recompression', async () => {
    await photoLibrary.pickPhotos({ maxCount: 50 });

    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 50, quality: 1 }),
    );
  });
});

describe('takePhoto', () => {
  it('returns the capture', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

    expect(await photoLibrary.takePhoto()).toEqual({ uri: ASSET.uri, location: null });
  });

  it('returns null when the camera is cancelled', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photoLibrary.takePhoto()).toBeNull();
  });

  it('reports a denied permission when Android 9 is denied storage access', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    await expect(photoLibrary.takePhoto()).rejects.toMatchObject({
      errorCode: ErrorCode.CAMERA_PERMISSION_DENIED,
    });
  });
});

describe('getPendingPhoto', () => {
  it('returns the capture that Android kept', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

    expect(await photoLibrary.getPendingPhoto()).toEqual({ uri: ASSET.uri, location: null });
  });

  it.each([null, { code: 'ERR_FAILED', message: 'failed' }])(
    'returns null for %j',
    async (result) => {
      ImagePicker.getPendingResultAsync.mockResolvedValue(result);

      expect(await photoLibrary.getPendingPhoto()).toBeNull();
    },
  );
});

describe('transcodePhoto', () => {
  it('gives the manipulator a downsampled image instead of the URI', async () => {
    const { source } = mockNativeImages();

    await photoLibrary.transcodePhoto(ASSET.uri, { maxEdge: 4096 });

    expect(Image.loadAsync).toHaveBeenCalledWith(
      { uri: ASSET.uri },
      { maxWidth: 4096, maxHeight: 4096 },
    );
    expect(ImageManipulator.manipulate.mock.calls).toEqual([[source]]);
  });

  it.each([
    ['png', true],
    ['jpeg', false],
  ])('saves a %s when canHaveAlpha is %s', async (format, canHaveAlpha) => {
    const { image } = mockNativeImages();

    await photoLibrary.transcodePhoto(ASSET.uri, { maxEdge: 4096, canHaveAlpha });

    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
  });

  it('releases every native image', async () => {
    const sharedObjects = Object.values(mockNativeImages());

    await photoLibrary.transcodePhoto(ASSET.uri, { maxEdge: 4096 });

    sharedObjects.forEach(({ release }) => expect(release).toHaveBeenCalledTimes(1));
  });

  it('releases the decoded image when saving fails', async () => {
    const { source, image } = mockNativeImages();
    image.saveAsync.mockRejectedValue(new Error('no space left'));

    await expect(photoLibrary.transcodePhoto(ASSET.uri, { maxEdge: 4096 })).rejects.toThrow();

    expect(source.release).toHaveBeenCalledTimes(1);
  });
});

it('crops an avatar to its centered square', async () => {
  const { context } = mockNativeImages({ width: 512, height: 400 });

  await photoLibrary.pickAvatar();

  expect(context.crop).toHaveBeenCalledWith({ originX: 56, originY: 0, width: 400, height: 400 });
});

it('deletes the picked copy of an avatar that cannot be decoded', async () => {
  Image.loadAsync.mockRejectedValue(new Error('native exception'));

  await expect(photoLibrary.pickAvatar()).rejects.toThrow();

  expect(mockDeleteFile.mock.calls).toEqual([[ASSET.uri]]);
});

it('saves to the gallery with the write-only permission', async () => {
  await photoLibrary.saveToGallery('file:///documents/export.jpg');

  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(MediaLibrary.Asset.create).toHaveBeenCalledWith('file:///documents/export.jpg');
});
