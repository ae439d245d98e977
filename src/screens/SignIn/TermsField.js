import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MIN_AGE_YEARS } from '../../../functions/shared/accounts.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ErrorText } from '../../components/ErrorText.js';
import { Touchable } from '../../components/Touchable.js';
import { useTheme } from '../../styles/theme.js';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens.js';

const AGREEMENT = `I’m ${MIN_AGE_YEARS} or older, and I accept the terms and the privacy policy`;
const RULES = { required: 'Accept the terms to continue.' };

export function TermsField({ control }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'hasAcceptedTerms', rules: RULES });
  const { value: isChecked, onChange } = field;
  const boxColors = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: fieldState.error ? colors.error : colors.textSecondary };

  return (
    <View>
      <Touchable
        role="checkbox"
        label={AGREEMENT}
        aria-checked={isChecked}
        style={styles.row}
        onPress={() => onChange(!isChecked)}
      >
        <View style={[styles.box, boxColors]}>
          {isChecked && <Check size={16} strokeWidth={3} color={colors.onPrimary} />}
        </View>
        <AppText variant="caption" style={styles.agreement}>
          {AGREEMENT}
        </AppText>
      </Touchable>
      <ErrorText message={fieldState.error?.message} style={styles.error} />
      <View style={styles.links}>
        <Button
          label="Terms of use"
          variant="link"
          size="small"
          onPress={() => navigation.navigate('Terms')}
        />
        <Button
          label="Privacy policy"
          variant="link"
          size="small"
          onPress={() => navigation.navigate('PrivacyPolicy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 7,
  },
  agreement: { flex: 1 },
  error: { marginLeft: spacing.xxl + spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginLeft: spacing.xxl },
});
