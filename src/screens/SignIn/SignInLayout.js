import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { BackHandler, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { IconBadge } from '../../components/IconBadge.js';
import { IconButton } from '../../components/IconButton.js';
import { Logo } from '../../components/Logo.js';
import { DiagonalBackdrop } from '../../components/people/DiagonalBackdrop.js';
import { useTheme } from '../../styles/theme.js';
import { radii, shadows, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens.js';

const COMPACT_WINDOW_HEIGHT = 700;
const DIAGONAL_HEIGHT = 135;

function useAndroidBackButton(onPress) {
  useFocusEffect(
    useCallback(() => {
      if (!onPress) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [onPress]),
  );
}

/** The logo and a card on the diagonal. `onClose` replaces going back; `footer` follows the card. */
export function SignInLayout({
  title,
  message,
  icon,
  hasBackButton = false,
  onClose,
  footer,
  children,
}) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const diagonalTop = insets.top + (isCompact ? 110 : 210);
  const backgroundColor = isDark ? colors.accentSubtle : colors.accent;
  useAndroidBackButton(onClose);

  return (
    <View style={[styles.screen, { backgroundColor, paddingTop: insets.top }]}>
      <DiagonalBackdrop
        color={colors.primary}
        leftHeight={diagonalTop}
        rightHeight={diagonalTop + DIAGONAL_HEIGHT}
      />
      <FormScrollView contentContainerStyle={styles.content}>
        <View style={[styles.brand, isCompact ? styles.compactBrand : styles.tallBrand]}>
          <Logo size={isCompact ? 28 : 44} />
          {!isCompact && (
            <AppText color="onPrimary" style={styles.tagline}>
              Color just the part you love.
            </AppText>
          )}
          <IconButton
            icon={hasBackButton ? ArrowLeft : X}
            label={hasBackButton ? 'Back' : 'Close'}
            color="onPrimary"
            style={styles.closeButton}
            onPress={onClose ?? (() => navigation.goBack())}
          />
        </View>
        <View style={[styles.card, { backgroundColor: colors.surface }]}>
          {icon && <IconBadge icon={icon} />}
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
          </View>
          {children}
        </View>
        {footer}
      </FormScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { paddingTop: spacing.xs, paddingHorizontal: 20, gap: spacing.sm },
  brand: { alignItems: 'center', justifyContent: 'center' },
  compactBrand: { height: TOUCH_TARGET_SIZE },
  tallBrand: { paddingTop: 56, paddingBottom: spacing.xl },
  tagline: { fontSize: 16, marginTop: spacing.xs },
  closeButton: { position: 'absolute', top: 0, left: -14 },
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: spacing.md,
    padding: 20,
    borderRadius: radii.photo,
    ...shadows.floating,
  },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
});
