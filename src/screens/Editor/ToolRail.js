import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText.js';
import { TAB_LIST_PROPS } from '../../components/tabListProps.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { darkColors } from '../../styles/palette.js';
import { fontFamilies, spacing } from '../../styles/tokens.js';
import { OptionStrip } from './controls/OptionStrip.js';
import { useEditor } from './editorContext.js';
import { RAILS } from './rails.js';

const MIN_TAB_WIDTH = 56;

/** The last visible tab is cut in half, which shows that the rail scrolls. */
function getTabWidth(windowWidth) {
  const visibleTabCount = Math.floor(windowWidth / MIN_TAB_WIDTH - 0.5) + 0.5;
  return windowWidth / Math.min(visibleTabCount, RAILS.length);
}

export function ToolRail() {
  const { rail: selectedRail, openRail } = useEditor();
  const insets = useSafeAreaInsets();
  const isShortScreen = useIsShortScreen();
  const tabWidth = getTabWidth(useWindowDimensions().width);

  return (
    <View style={[styles.rail, { paddingBottom: insets.bottom }]}>
      <OptionStrip
        {...TAB_LIST_PROPS}
        selectedIndex={RAILS.indexOf(selectedRail)}
        contentContainerStyle={styles.tabs}
      >
        {RAILS.map((rail) => {
          const isSelected = rail === selectedRail;
          const color = isSelected ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={rail.id}
              role="tab"
              label={rail.label}
              aria-selected={isSelected}
              onPress={() => openRail(rail)}
              style={[styles.tab, isShortScreen && styles.shortTab, { minWidth: tabWidth }]}
            >
              <rail.icon size={isShortScreen ? 20 : 24} color={darkColors[color]} />
              <AppText variant="tab" color={color} style={isSelected && styles.selectedLabel}>
                {rail.label}
              </AppText>
            </Touchable>
          );
        })}
      </OptionStrip>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { borderTopWidth: 1, borderColor: darkColors.border, backgroundColor: darkColors.surface },
  tabs: { gap: 0, paddingHorizontal: 0 },
  tab: {
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  shortTab: { gap: 1, paddingTop: 5, paddingBottom: spacing.xs },
  selectedLabel: { fontFamily: fontFamilies.bold },
});
