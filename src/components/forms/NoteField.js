import {TextInputField} from './TextInputField';

/** Optional text of several lines. Takes the props of TextInputField. */
export function NoteField(props) {
  return <TextInputField kind="paragraph" placeholder="Optional" {...props} />;
}
