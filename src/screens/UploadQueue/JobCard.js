import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { JobImage } from '../../components/posts/JobImage.js';
import { radii, spacing } from '../../styles/tokens.js';

export function getJobTitle(job) {
  return job.draftShareOptions.caption.trim() || 'Photo';
}

/** A job's thumbnail and caption, with `children` under the caption. */
export function JobCard({ job, trailing, children }) {
  return (
    <Card testID="upload job" style={styles.card}>
      <JobImage job={job} style={styles.thumbnail} />
      <View style={styles.details}>
        <AppText variant="bodyBold" numberOfLines={1}>
          {getJobTitle(job)}
        </AppText>
        {children}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.md },
  thumbnail: { alignSelf: 'flex-start', width: 62, height: 62, borderRadius: radii.input },
  details: { flex: 1 },
});
