import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import { isAlbumSaved } from '../../store/albumChoices.js';
import { formatCount } from '../../utilities/formatCount.js';

export const ALBUM_VISIBILITY_LABELS = {
  public: {
    label: 'Public',
    icon: Globe,
    description: 'Anyone can see this album, even without an account.',
  },
  friends: {
    label: 'Friends',
    icon: Heart,
    description: 'Your friends and the people you invite can see this album.',
  },
  members: {
    label: 'Members',
    icon: UsersRound,
    description: 'Only the people you invite can see this album.',
  },
  private: { label: 'Only me', icon: Lock, description: 'Only you can see this album.' },
};

export const ROLE_LABELS = { owner: 'Owner', contributor: 'Contributor', viewer: 'Viewer' };

export function getAlbumSummary(album) {
  const { label } = ALBUM_VISIBILITY_LABELS[album.visibility];
  if (!isAlbumSaved(album)) return `${label} · Pending`;
  // An album with a count of 0 can still hold pending uploads and photos with a narrower audience.
  return album.photoCount > 0 ? `${label} · ${formatCount(album.photoCount, 'photo')}` : label;
}
