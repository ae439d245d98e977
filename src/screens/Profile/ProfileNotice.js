import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconBadge } from '../../components/IconBadge.js';
import { spacing } from '../../styles/tokens.js';

/** A compact EmptyState that fits under the profile's header. */
export function ProfileNotice({ icon, title, message, actions = [] }) {
  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} />
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {actions.map((action) => (
        <Button key={action.label} style={styles.action} {...action} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs, margin: 6, padding: spacing.xl },
  title: { marginTop: spacing.sm, textAlign: 'center' },
  message: { textAlign: 'center' },
  action: { minWidth: 160, marginTop: spacing.md },
});
