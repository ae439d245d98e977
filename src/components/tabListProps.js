import { Platform } from 'react-native';

/** For the parent of tabs. iOS has no tab role: VoiceOver derives it from the parent's trait. */
export const TAB_LIST_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar', collapsable: false },
  default: { role: 'tablist' },
});
