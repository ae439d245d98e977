import { StyleSheet, View } from 'react-native';
import { useOptimisticValue } from '../../hooks/useOptimisticValue.js';
import { useApi } from '../../hooks/useServices.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { spacing } from '../../styles/tokens.js';
import { getFirstName } from '../../utilities/getFirstName.js';
import { AppText } from '../AppText.js';
import { Card } from '../Card.js';
import { SegmentedControl } from '../SegmentedControl.js';
import { UserRow } from './UserRow.js';

const RULE_OPTIONS = [
  { value: 'both', label: 'Both' },
  { value: 'receiveOnly', label: 'Receive only' },
  { value: 'sendOnly', label: 'Send only' },
];

function describeRule(rule, displayName) {
  const name = getFirstName(displayName);
  if (rule === 'receiveOnly') return `You get ${name}’s photos; ${name} doesn’t get yours`;
  if (rule === 'sendOnly') return `${name} gets your photos; you don’t get ${name}’s`;
  return 'You see each other’s photos in your feeds';
}

/** Shows and changes the viewer's feed `rule` for the friend `userId`. */
export function FeedRuleCard({ userId, rule: storedRule, hasUserRow = true, style }) {
  const api = useApi();
  const friend = useUserSummary(userId);
  const saveRule = (nextRule) => api.friendships.setFeedRule(userId, nextRule);
  const [rule, changeRule] = useOptimisticValue(storedRule, saveRule, userId);
  const description = friend && describeRule(rule, friend.displayName);

  return (
    <Card style={[styles.card, style]}>
      {hasUserRow ? (
        <UserRow userId={userId} detail={description} style={styles.userRow} />
      ) : (
        <View>
          <AppText variant="bodyBold">Feed</AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
      )}
      <SegmentedControl
        label={`Feed rule for ${friend?.displayName ?? 'this friend'}`}
        options={RULE_OPTIONS}
        value={rule}
        onChange={changeRule}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  userRow: { paddingVertical: 0 },
});
