import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';

/** A compact state that fits under the profile's header. */
export function ProfileNotice({ icon: Icon, title, message, children }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={[styles.iconCircle, { backgroundColor: colors.primarySubtle }]}>
        <Icon size={28} color={colors.primaryText} />
      </View>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.action}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, margin: 6, padding: spacing.xl },
  iconCircle: { padding: 14, marginBottom: spacing.sm, borderRadius: radii.pill },
  text: { textAlign: 'center' },
  action: { marginTop: spacing.md },
});
