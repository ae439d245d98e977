import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import afterImage from '../../../assets/welcome/after.jpg';
import beforeImage from '../../../assets/welcome/before.jpg';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { spacing } from '../../styles/tokens.js';
import { BeforeAfterSlider } from './BeforeAfterSlider.js';

// On a narrower screen the title would wrap in display type.
const MIN_DISPLAY_TITLE_WIDTH = 385;
// A shorter screen has room for one button; the app bar still offers Sign in.
const MIN_TWO_BUTTON_HEIGHT = 640;

/** The Feed tab of a signed-out user. */
export function Welcome() {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <BeforeAfterSlider
        label="Paint brushes, before and after keeping only the blue"
        before={beforeImage}
        after={afterImage}
        width={width - 2 * spacing.lg}
        style={styles.photo}
      />
      <AppText
        role="heading"
        variant={width < MIN_DISPLAY_TITLE_WIDTH ? 'title' : 'display'}
        style={styles.title}
      >
        Color just the part you&nbsp;love
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        Edit without an account. Sign in to see your friends’ photos and share your own.
      </AppText>
      <Button
        label="Edit a photo"
        icon={Sparkles}
        onPress={() => navigation.navigate('LibraryPicker')}
      />
      {height >= MIN_TWO_BUTTON_HEIGHT && (
        <Button label="Sign in" variant="secondary" onPress={() => navigation.navigate('SignIn')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xxl },
  photo: { flexGrow: 1, height: 130 },
  title: { marginTop: spacing.xs },
  message: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
