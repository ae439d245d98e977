import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens.js';
import { NetworkToggles } from '../networks/NetworkToggles.js';
import { SectionTitle } from '../SectionTitle.js';

/** The form field `networks`. `children` are rows under the networks'. */
export function NetworkFields({ control, postId, children }) {
  const { value, onChange } = useController({ control, name: 'networks' }).field;
  return (
    <View style={styles.section}>
      <SectionTitle>Also send to</SectionTitle>
      <NetworkToggles value={value} onChange={onChange} postId={postId}>
        {children}
      </NetworkToggles>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
