import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useTheme } from '../styles/theme.js';
import { radii, spacing } from '../styles/tokens.js';
import { AppText } from './AppText.js';

/** A failure that is shown within a screen's content. `title` and `trailing` are optional. */
export function ErrorNotice({ title, message, trailing }) {
  const { colors } = useTheme();
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View style={[styles.notice, { backgroundColor: colors.primarySubtle }]}>
      <View>
        <CircleAlert color={colors.error} />
      </View>
      <View accessible role="alert" style={styles.texts}>
        {Boolean(title) && <AppText variant="bodyBold">{title}</AppText>}
        <AppText variant={title ? 'caption' : 'label'}>{message}</AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});
