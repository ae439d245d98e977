import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useConnectionAnnouncement } from '../hooks/useConnectionAnnouncement.js';
import { useProfileGate } from '../hooks/useProfileGate.js';
import { AlbumsScreen } from '../screens/Albums/AlbumsScreen.js';
import { FeedScreen } from '../screens/Feed/FeedScreen.js';
import { FriendsScreen } from '../screens/Friends/FriendsScreen.js';
import { usePendingPhoto } from '../screens/LibraryPicker/useOpenPhoto.js';
import { MapScreen } from '../screens/Map/MapScreen.js';
import { TabBar } from './TabBar.js';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  useConnectionAnnouncement();
  useProfileGate();
  usePendingPhoto();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Albums" component={AlbumsScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Friends" component={FriendsScreen} />
    </Tab.Navigator>
  );
}
