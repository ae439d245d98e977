import { ALBUM_PATH_PATTERN } from '../../../functions/shared/links.js';
import { ActivityScreen } from '../../screens/Activity/ActivityScreen.js';
import { AlbumDetailScreen } from '../../screens/AlbumDetail/AlbumDetailScreen.js';
import { AlbumSettingsScreen } from '../../screens/AlbumForm/AlbumSettingsScreen.js';
import { NewAlbumScreen } from '../../screens/AlbumForm/NewAlbumScreen.js';
import { AlbumInviteScreen } from '../../screens/AlbumMembers/AlbumInviteScreen.js';
import { AlbumMembersScreen } from '../../screens/AlbumMembers/AlbumMembersScreen.js';
import { SendMailScreen } from '../../screens/SendMail/SendMailScreen.js';

export const albumRoutes = {
  AlbumDetail: { component: AlbumDetailScreen, path: ALBUM_PATH_PATTERN },
  NewAlbum: { component: NewAlbumScreen },
  AlbumSettings: { component: AlbumSettingsScreen },
  AlbumMembers: { component: AlbumMembersScreen },
  AlbumInvite: { component: AlbumInviteScreen },
  Activity: { component: ActivityScreen },
  SendMail: { component: SendMailScreen },
};
