import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';

import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { AVATAR_UPLOAD_EDGE_PIXELS } from '../../functions/shared/limits.js';
import { getExifLocation } from '../utilities/exifLocation.js';
import { cropToSquare, transcodePhoto } from './photoTranscoder.js';

// At quality 1 the picker copies the file; below 1 it decodes the photo at full size.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1, exif: true };

function assertGranted({ granted, status }, errorCode) {
  if (!granted) throw new CodedError(errorCode, `permission status is ${status}`);
}

function rethrowAs(errorCode) {
  return (cause) => {
    throw new CodedError(errorCode, cause.message, { cause });
  };
}

/** Before Android 10, launching the camera also requests the storage permission. */
function rethrowCameraError(cause) {
  const isDenied = cause.code === 'ERR_USER_REJECTED_PERMISSIONS';
  const errorCode = isDenied ? ErrorCode.CAMERA_PERMISSION_DENIED : ErrorCode.CAMERA_UNAVAILABLE;
  throw new CodedError(errorCode, cause.message, { cause });
}

function getPickedPhotos(pickerResult) {
  const assets = pickerResult?.assets ?? [];
  return assets.map(({ uri, exif }) => ({ uri, location: getExifLocation(exif) }));
}

async function launchLibrary(options) {
  const permission = await ImagePicker.requestMediaLibraryPermissionsAsync();
  assertGranted(permission, ErrorCode.LIBRARY_PERMISSION_DENIED);
  const result = await ImagePicker.launchImageLibraryAsync({ ...PICKER_OPTIONS, ...options }).catch(
    rethrowAs(ErrorCode.PHOTO_UNREADABLE),
  );
  return getPickedPhotos(result);
}

/**
 * The device's photo library and camera. A picked photo is `{ uri, location }`, where `uri` is a
 * temporary copy that still has its metadata.
 */
export const photoLibrary = {
  pickPhotos: ({ maxCount }) =>
    launchLibrary({ allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount }),

  async pickAvatar() {
    const [photo] = await launchLibrary({ allowsEditing: true, aspect: [1, 1], exif: false });
    if (!photo) return null;
    // The iOS crop screen returns a non-square image if the photo does not fill its box.
    const uri = await cropToSquare(photo.uri, AVATAR_UPLOAD_EDGE_PIXELS).finally(() =>
      photoLibrary.removeTemporaryFile(photo.uri),
    );
    return { uri, location: null };
  },

  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    assertGranted(permission, ErrorCode.CAMERA_PERMISSION_DENIED);
    const result = await ImagePicker.launchCameraAsync(PICKER_OPTIONS).catch(rethrowCameraError);
    return getPickedPhotos(result)[0] ?? null;
  },

  /** Returns, once, the photo that was being taken when Android destroyed the app's activity. */
  async getPendingPhoto() {
    return getPickedPhotos(await ImagePicker.getPendingResultAsync())[0] ?? null;
  },

  transcodePhoto,

  removeTemporaryFile(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async saveToGallery(uri) {
    // Write-only, with no granular permissions: saving does not need READ_MEDIA_IMAGES.
    const permission = await MediaLibrary.requestPermissionsAsync(true, []);
    assertGranted(permission, ErrorCode.GALLERY_PERMISSION_DENIED);
    await MediaLibrary.Asset.create(uri).catch(rethrowAs(ErrorCode.STORAGE_WRITE_FAILED));
  },
};
