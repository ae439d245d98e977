import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MIN_AGE_YEARS } from '../../../functions/shared/accounts.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { CheckboxIndicator } from '../../components/CheckboxIndicator.js';
import { ErrorText } from '../../components/ErrorText.js';
import { Touchable } from '../../components/Touchable.js';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens.js';

const AGREEMENT = `I’m ${MIN_AGE_YEARS} or older, and I accept the terms and the privacy policy`;
const RULES = { required: 'Accept the terms to continue.' };

export function TermsField({ control }) {
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'hasAcceptedTerms', rules: RULES });
  const { value: isChecked, onChange } = field;

  return (
    <View>
      <Touchable
        role="checkbox"
        label={AGREEMENT}
        aria-checked={isChecked}
        style={styles.row}
        onPress={() => onChange(!isChecked)}
      >
        <CheckboxIndicator
          isChecked={isChecked}
          uncheckedColor={fieldState.error ? 'error' : 'textSecondary'}
          style={styles.box}
        />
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
  box: { width: 24, height: 24, borderRadius: 7 },
  agreement: { flex: 1 },
  error: { marginLeft: spacing.xxl + spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginLeft: spacing.xxl },
});
