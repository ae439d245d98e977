import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';

export function ProfileAvatar({ user }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.ring, { borderColor: colors.primary, backgroundColor: colors.background }]}
    >
      <Avatar user={user} size={104} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: spacing.xs, borderWidth: 3, borderRadius: radii.pill },
});
