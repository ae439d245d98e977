import { PHOTO_PATH_PATTERN } from '../../../functions/shared/links.js';
import { ChangeSharingScreen } from '../../screens/EditPost/ChangeSharingScreen.js';
import { EditCaptionScreen } from '../../screens/EditPost/EditCaptionScreen.js';
import { EditLocationScreen } from '../../screens/EditPost/EditLocationScreen.js';
import { LikesScreen } from '../../screens/PhotoDetail/LikesScreen.js';
import { PhotoDetailScreen } from '../../screens/PhotoDetail/PhotoDetailScreen.js';
import { EditUploadScreen } from '../../screens/Share/EditUploadScreen.js';
import { ShareScreen } from '../../screens/Share/ShareScreen.js';
import { UploadQueueScreen } from '../../screens/UploadQueue/UploadQueueScreen.js';

export const postRoutes = {
  Share: { component: ShareScreen },
  UploadQueue: { component: UploadQueueScreen },
  EditUpload: { component: EditUploadScreen },
  PhotoDetail: { component: PhotoDetailScreen, path: PHOTO_PATH_PATTERN },
  Likes: { component: LikesScreen },
  EditCaption: { component: EditCaptionScreen },
  EditLocation: { component: EditLocationScreen },
  ChangeSharing: { component: ChangeSharingScreen },
};
