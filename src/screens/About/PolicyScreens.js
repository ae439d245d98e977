import { StyleSheet, View } from 'react-native';
import { PRIVACY_POLICY } from '../../../functions/shared/privacyPolicy.js';
import { TERMS_OF_USE } from '../../../functions/shared/termsOfUse.js';
import { AppBar } from '../../components/AppBar.js';
import { AppText } from '../../components/AppText.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { RowGroup } from '../../components/RowGroup.js';
import { Screen } from '../../components/Screen.js';
import { spacing } from '../../styles/tokens.js';
import { SupportRow } from './SupportRow.js';

function PolicySection({ heading, paragraphs = [], bullets = [] }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        {heading}
      </AppText>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} selectable>
          {paragraph}
        </AppText>
      ))}
      {bullets.map((bullet) => (
        <View key={bullet} style={styles.bullet}>
          <AppText aria-hidden color="primaryText">
            •
          </AppText>
          <AppText selectable style={styles.bulletText}>
            {bullet}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function PolicyScreen({ title, sections }) {
  return (
    <Screen>
      <AppBar title={title} />
      <FormScrollView>
        {sections.map((section) => (
          <PolicySection key={section.heading} {...section} />
        ))}
        <RowGroup>
          <SupportRow />
        </RowGroup>
      </FormScrollView>
    </Screen>
  );
}

export function TermsScreen() {
  return <PolicyScreen {...TERMS_OF_USE} />;
}

export function PrivacyPolicyScreen() {
  return <PolicyScreen {...PRIVACY_POLICY} />;
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingVertical: spacing.xs },
  bullet: { flexDirection: 'row', gap: spacing.sm },
  bulletText: { flex: 1 },
});
