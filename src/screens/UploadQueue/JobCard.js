import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { JobImage } from '../../components/posts/JobImage.js';
import { radii, spacing } from '../../styles/tokens.js';

const THUMBNAIL_SIZE = 62;

export function getJobTitle(job) {
  return job.draftShareOptions.caption.trim() || 'Photo';
}

/** A job's thumbnail and caption, with `children` under the caption. `actions` are Button props. */
export function JobCard({ job, trailing, actions, children }) {
  const title = getJobTitle(job);
  return (
    <Card testID="upload job" style={styles.card}>
      <View style={styles.summary}>
        <JobImage job={job} style={styles.thumbnail} />
        <View style={styles.details}>
          <AppText variant="bodyBold" numberOfLines={2}>
            {title}
          </AppText>
          {children}
        </View>
        {trailing}
      </View>
      {actions && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              size="small"
              variant={index === 0 ? 'accent' : 'secondary'}
              accessibilityHint={title}
              style={styles.action}
              {...action}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    alignSelf: 'flex-start',
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.input,
  },
  details: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
