import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../styles/theme.js';
import { spacing } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** One line of a RowGroup. `detail` shows under `label`, `value` and `trailing` at the right. */
export function Row({
  icon: Icon,
  label,
  detail,
  value,
  trailing,
  color = 'text',
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const rowStyle = [styles.row, { borderTopColor: colors.border }];
  const content = (
    <>
      {Icon && <Icon size={22} color={colors[color]} />}
      <View style={styles.labels}>
        <AppText variant={detail ? 'bodyBold' : 'label'} color={color} numberOfLines={3}>
          {label}
        </AppText>
        {Boolean(detail) && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} style={styles.chevron} />}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      label={[label, detail, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={rowStyle}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 53,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
  },
  labels: { flex: 1 },
  value: { maxWidth: '45%' },
  chevron: { marginLeft: -spacing.sm },
});
