import {StyleSheet, View} from 'react-native';
import {usePalette} from '../theme';
import {getInitials} from '../utils/text';
import {AppText} from './AppText';

function hashText(text) {
  return Array.from(text).reduce(
    (hash, character) => (hash * 31 + character.codePointAt(0)) % 1009,
    0,
  );
}

/** Round for a person. `isSquare` is for an organisation. */
export function InitialsAvatar({name = '', size = 36, isSquare = false}) {
  const {avatars} = usePalette();
  const {text, tint} = avatars[hashText(name) % avatars.length];
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (isSquare ? 0.28 : 0.5),
    backgroundColor: tint,
  };
  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <AppText
        variant="label"
        allowFontScaling={false}
        style={{color: text, fontSize: size * 0.38, lineHeight: size * 0.5}}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({avatar: {alignItems: 'center', justifyContent: 'center'}});
