import House from 'lucide-react-native/icons/house';
import Images from 'lucide-react-native/icons/images';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText.js';
import { TAB_LIST_PROPS } from '../components/tabListProps.js';
import { Touchable } from '../components/Touchable.js';
import { useTheme } from '../styles/theme.js';
import { fontFamilies, radii } from '../styles/tokens.js';

const TAB_ICONS = { Feed: House, Albums: Images, Map: MapIcon, Friends: UsersRound };

function TabButton({ route, isSelected, navigation }) {
  const { colors } = useTheme();
  const Icon = TAB_ICONS[route.name];
  const color = isSelected ? 'primaryText' : 'textSecondary';

  function openTab() {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) navigation.navigate(route.name);
  }

  return (
    <Touchable
      role="tab"
      label={route.name}
      aria-selected={isSelected}
      onPress={openTab}
      style={styles.slot}
    >
      <Icon size={24} color={colors[color]} />
      <AppText variant="tab" color={color} style={isSelected && styles.selectedLabel}>
        {route.name}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const { colors } = useTheme();
  const tabButtons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      route={route}
      isSelected={index === state.index}
      navigation={navigation}
    />
  ));
  const barColors = { backgroundColor: colors.surface, borderTopColor: colors.border };

  return (
    <View {...TAB_LIST_PROPS} style={[styles.bar, barColors, { paddingBottom: insets.bottom }]}>
      {tabButtons.slice(0, 2)}
      <View style={styles.slot}>
        <Touchable
          label="New photo"
          onPress={() => navigation.navigate('LibraryPicker')}
          style={[
            styles.addButton,
            { backgroundColor: colors.primary, borderColor: colors.surface },
          ]}
        >
          <Plus size={30} color={colors.onPrimary} />
        </Touchable>
      </View>
      {tabButtons.slice(2)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, height: 56 },
  selectedLabel: { fontFamily: fontFamilies.bold },
  addButton: {
    position: 'absolute',
    top: -18,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    boxShadow: '0 6px 14px rgba(228, 19, 102, 0.3)',
  },
});
