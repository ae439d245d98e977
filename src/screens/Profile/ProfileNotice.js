import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { IconBadge } from '../../components/IconBadge.js';
import { spacing } from '../../styles/tokens.js';

/** A compact state that fits under the profile's header. */
export function ProfileNotice({ icon, title, message, children }) {
  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.action}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, margin: 6, padding: spacing.xl },
  title: { marginTop: spacing.sm, textAlign: 'center' },
  message: { textAlign: 'center' },
  action: { minWidth: 160, marginTop: spacing.md },
});
