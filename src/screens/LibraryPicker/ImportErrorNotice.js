import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';

export function ImportErrorNotice({ error }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors.primarySubtle }]}>
      <CircleAlert color={colors.error} />
      <AppText role="alert" aria-live="polite" variant="label" style={styles.message}>
        {getErrorMessage(error)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  message: { flex: 1 },
});
