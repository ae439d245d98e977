import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { truncateGraphemes } from '../../functions/shared/text.js';
import { useServices } from '../hooks/useServices.js';
import { useTheme } from '../styles/theme.js';
import { radii } from '../styles/tokens.js';
import { AppText } from './AppText.js';

function getInitials(displayName) {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => truncateGraphemes(word, 1).toUpperCase()).join('');
}

/** `user` is `{ displayName, avatarUrl }`, or undefined while it loads. */
export function Avatar({ user, size = 40, hasRing = false, style }) {
  const { colors } = useTheme();
  const { mediaStore } = useServices();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors.primarySubtle },
        hasRing && { borderWidth: 2, borderColor: colors.onPrimary },
        style,
      ]}
    >
      <AppText
        variant="bodyBold"
        color="primaryText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(user?.displayName ?? '')}
      </AppText>
      {Boolean(user?.avatarUrl) && (
        <Image
          source={mediaStore.urlFor(user.avatarUrl)}
          recyclingKey={user.avatarUrl}
          cachePolicy="memory-disk"
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
