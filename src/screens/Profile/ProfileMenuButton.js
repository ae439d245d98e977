import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { IconButton } from '../../components/IconButton.js';
import { useActionMenu } from '../../hooks/useActionMenu.js';
import { useBlock } from '../../hooks/useBlock.js';
import { useReport } from '../../hooks/useReport.js';

export function ProfileMenuButton({ userId }) {
  const showActionMenu = useActionMenu();
  const blockUser = useBlock();
  const sendReport = useReport();
  const actions = [
    { label: 'Report', icon: Flag, isDestructive: true, onPress: () => sendReport('user', userId) },
    { label: 'Block', icon: Ban, isDestructive: true, onPress: () => blockUser(userId) },
  ];
  return (
    <IconButton
      icon={Ellipsis}
      label="More options"
      color="onPrimary"
      onPress={() => showActionMenu({ actions })}
    />
  );
}
