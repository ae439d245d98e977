import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen.js';
import { useTheme } from '../styles/theme.js';
import { TOUCH_TARGET_SIZE } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

const LEADING_BUTTONS = {
  back: { icon: ArrowLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

/**
 * `title` is a string or an element. `leading` is 'back', 'close', an element or null; the two
 * buttons go back unless `onLeadingPress` is given.
 */
export function AppBar({ title, leading = 'back', onLeadingPress, trailing }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const titleVariant = useIsNarrowScreen() ? 'heading' : 'bar';
  const barColors = { backgroundColor: colors.primary, borderBottomColor: colors.accent };

  return (
    <View style={[styles.bar, barColors, { paddingTop: insets.top }]}>
      <View style={styles.side}>
        {typeof leading === 'string' ? (
          <IconButton
            {...LEADING_BUTTONS[leading]}
            color="onPrimary"
            onPress={onLeadingPress ?? (() => navigation.goBack())}
          />
        ) : (
          leading
        )}
      </View>
      {typeof title === 'string' ? (
        <AppText
          role="heading"
          variant={titleVariant}
          color="onPrimary"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : (
        title
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, borderBottomWidth: 4 },
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: TOUCH_TARGET_SIZE,
    height: 52,
  },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
