import { StyleSheet, View } from 'react-native';
import { UserAvatar } from '../UserAvatar.js';

export const MAX_AVATAR_COUNT = 4;

export function AvatarStack({ members, size, style }) {
  return (
    <View style={[styles.row, style]}>
      {members.map(({ userId }, index) => (
        <UserAvatar
          key={userId}
          userId={userId}
          size={size}
          hasRing
          style={index > 0 && styles.overlap}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  overlap: { marginLeft: -9 },
});
