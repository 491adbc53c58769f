import {StyleSheet, View} from 'react-native';
import {AppText, InitialsAvatar, PENDING_LABEL, SectionTitle, Surface} from '../../components';
import {useIsOnline} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {useMemberNameLookup} from '../../services/api/directory';
import {SPACING} from '../../theme';
import {formatInstant} from '../../utils/dates';
import {formatCount} from '../../utils/text';

function CommentBubble({comment}) {
  const {tenant, today} = useTenant();
  const authorName = useMemberNameLookup()(comment.authorId) ?? 'A member';
  return (
    <View style={styles.comment}>
      <InitialsAvatar name={authorName} size={30} />
      <View style={styles.message}>
        <AppText variant="detail" tone="secondary">
          <AppText variant="label">{authorName}</AppText> ·{' '}
          {comment.isPending ? PENDING_LABEL : formatInstant(tenant, comment.at, today)}
        </AppText>
        <Surface style={styles.bubble}>
          <AppText selectable>{comment.text}</AppText>
        </Surface>
      </View>
    </View>
  );
}

/** A ticket that is known only from a list has `commentCount` but not its comments. */
export function CommentThread({ticket: {comments = [], commentCount}}) {
  const isOnline = useIsOnline();
  const missingCount = commentCount - comments.filter(comment => !comment.isPending).length;
  const missingNote = isOnline
    ? 'Loading comments…'
    : `${formatCount(missingCount, 'comment')} will load when you're back online.`;
  return (
    <View>
      <SectionTitle title="Comments" />
      <View style={styles.thread}>
        {(missingCount > 0 || comments.length === 0) && (
          <AppText tone="secondary" style={styles.note}>
            {missingCount > 0 ? missingNote : 'No comments yet.'}
          </AppText>
        )}
        {comments.map(comment => (
          <CommentBubble key={comment.id} comment={comment} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thread: {gap: SPACING.medium},
  note: {paddingHorizontal: SPACING.tiny},
  comment: {flexDirection: 'row', gap: 10},
  message: {flex: 1, gap: SPACING.tiny},
  bubble: {paddingHorizontal: SPACING.medium, paddingVertical: 10},
});
