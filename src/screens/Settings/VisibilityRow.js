import Check from 'lucide-react-native/icons/check';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { Row } from '../../components/Row.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Sheet } from '../../components/Sheet.js';
import { useTheme } from '../../styles/theme.js';
import { useSetting } from './useSetting.js';

const VISIBILITY_OPTIONS = {
  everyone: { label: 'Everyone', icon: Globe },
  friends: { label: 'Friends', icon: UsersRound },
  me: { label: 'Only me', icon: Lock },
};

const DESCRIPTIONS = {
  profileVisibility: {
    everyone: 'Anyone can find you and open your profile',
    friends: 'Only friends can find you and open it',
    me: 'Others see just your name and photo, beside what you share',
  },
  friendListVisibility: {
    everyone: 'Anyone who can open your profile',
    friends: 'Friends who can open your profile',
    me: 'Your friend list stays hidden',
  },
};

/** Shows the visibility setting `name`, and opens a sheet to change it. */
export function VisibilityRow({ settings, name, icon, label }) {
  const { colors } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [visibility, changeVisibility] = useSetting(settings, name);

  function selectVisibility(value) {
    setIsSheetVisible(false);
    changeVisibility(value);
  }

  return (
    <>
      <Row
        icon={icon}
        label={label}
        value={VISIBILITY_OPTIONS[visibility].label}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={label} onClose={() => setIsSheetVisible(false)}>
        <RowGroup>
          {Object.entries(VISIBILITY_OPTIONS).map(([value, option]) => (
            <Row
              key={value}
              {...option}
              role="radio"
              aria-checked={value === visibility}
              detail={DESCRIPTIONS[name][value]}
              trailing={value === visibility && <Check size={22} color={colors.primaryText} />}
              hasChevron={false}
              onPress={() => selectVisibility(value)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
