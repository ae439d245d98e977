import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { LOGO_DOTS, LOGO_VIEW_BOX_SIZE } from '../styles/logoDots.js';
import { AppText } from './AppText.js';

/** The logo and wordmark, for a `primary` background. */
export function Logo({ size = 24 }) {
  return (
    <View accessible role="heading" aria-label="Dapple" style={[styles.row, { gap: size * 0.3 }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}>
        {LOGO_DOTS.map((dot) => (
          <Circle key={dot.r} {...dot} />
        ))}
      </Svg>
      <AppText
        variant="display"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.3 }}
      >
        dapple
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
