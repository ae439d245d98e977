import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { usePlaces } from '../../hooks/usePlaces.js';
import { getMapControlStyle } from '../../styles/mapStyles.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens.js';
import { searchPlaces } from '../../utilities/gazetteer.js';
import { IconButton } from '../IconButton.js';
import { Row } from '../Row.js';
import { RowGroup } from '../RowGroup.js';
import { SearchField } from '../SearchField.js';

/** A search field over a map. While it is empty, `trailing` shows inside it and `children` below. */
export function PlaceSearch({ ref, isLocating, onLocate, onSelect, trailing, children }) {
  const theme = useTheme();
  const { colors } = theme;
  const [text, setText] = useState('');
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const hasText = text.trim() !== '';
  const places = usePlaces(hasBeenFocused || hasText);
  const suggestions = useMemo(() => places && searchPlaces(places, text), [places, text]);

  function selectPlace(place) {
    Keyboard.dismiss();
    setText('');
    onSelect(place);
  }

  const locateButton = isLocating ? (
    <ActivityIndicator
      aria-label="Finding your location"
      color={colors.primaryText}
      style={styles.spinner}
    />
  ) : (
    <IconButton
      icon={LocateFixed}
      color="primaryText"
      label="Go to my location"
      onPress={onLocate}
    />
  );

  return (
    <View
      style={[
        styles.overlay,
        hasText ? { backgroundColor: colors.background } : styles.passThrough,
      ]}
    >
      <SearchField
        ref={ref}
        label="Search a place"
        placeholder={trailing ? 'Search' : undefined}
        value={text}
        onChangeText={setText}
        onFocus={() => setHasBeenFocused(true)}
        onSubmitEditing={() => suggestions?.[0] && selectPlace(suggestions[0])}
        trailing={
          <>
            {trailing}
            {locateButton}
          </>
        }
        fieldStyle={[styles.field, { backgroundColor: colors.surface }, getMapControlStyle(theme)]}
      />
      {!hasText && children}
      {hasText && suggestions && (
        <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          <RowGroup>
            {suggestions.map((place) => (
              <Row
                key={place.id}
                icon={MapPin}
                label={place.name}
                detail={place.area}
                hasChevron={false}
                onPress={() => selectPlace(place)}
              />
            ))}
            {suggestions.length === 0 && (
              <Row
                label="No place found"
                detail="Try the nearest town or city, then move the map."
              />
            )}
          </RowGroup>
        </KeyboardAwareScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
  passThrough: { pointerEvents: 'box-none' },
  field: { borderRadius: radii.pill },
  spinner: { width: TOUCH_TARGET_SIZE },
});
