import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/tokens.js';
import { Skeleton } from '../Skeleton.js';
import { USER_ROW_AVATAR_SIZE } from './UserRow.js';

const NAME_WIDTHS = ['52%', '38%', '60%', '44%', '56%', '34%'];

export function UserListSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading people" style={styles.list}>
      {NAME_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Skeleton style={styles.avatar} />
          <Skeleton style={[styles.name, { width }]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  avatar: { width: USER_ROW_AVATAR_SIZE, height: USER_ROW_AVATAR_SIZE, borderRadius: radii.pill },
  name: { height: 14 },
});
