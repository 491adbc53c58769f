import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {DiscardGuard, IconAction, TextBox} from '../../components';
import REQUEST_RULES from '../../services/api/requestRules.json';
import {useTicketWrites} from '../../services/api/tickets';
import {SPACING} from '../../theme';
import {notifyError} from '../../utils/notifications';

export function CommentComposer({ticket, onSend}) {
  const {addComment} = useTicketWrites();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';

  async function sendComment() {
    setText('');
    onSend();
    try {
      await addComment(ticket, {text: text.trim()});
    } catch (error) {
      setText(newerText => [text, newerText].filter(Boolean).join('\n'));
      notifyError(error);
    }
  }

  return (
    <View style={styles.composer}>
      <TextBox
        label="Write a comment"
        placeholder="Write a comment"
        value={text}
        onChangeText={setText}
        maxLength={REQUEST_RULES.TicketCommentCreate.text.maxLength}
        multiline
        style={styles.box}
        inputStyle={[styles.input, !hasText && styles.emptyInput]}
      />
      <IconAction
        icon="send"
        label="Send comment"
        tone="accent"
        isDisabled={!hasText}
        onPress={sendComment}
      />
      <DiscardGuard hasChanges={hasText} />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    marginRight: -SPACING.small,
  },
  box: {flex: 1},
  input: {maxHeight: 120},
  emptyInput: {height: 46},
});
