import debounce from 'lodash.debounce';
import {useEffect, useMemo, useState} from 'react';
import {TextInput, View} from 'react-native';
import {createStylesHook, MIN_TARGET_SIZE, RADII, SPACING, TYPOGRAPHY, usePalette} from '../theme';
import {MAX_FONT_SCALE} from './AppText';
import {Glyph} from './Glyph';
import {IconAction} from './IconAction';

const SEARCH_DELAY_MS = 250;
export const MAX_SEARCH_LENGTH = 100;

/** Holds its own text, so typing renders nothing else. `onSearch` must keep its identity, as a state setter does. */
export function SearchInput({label, onSearch, autoFocus = false}) {
  const palette = usePalette();
  const styles = useStyles();
  const [text, setText] = useState('');
  const reportSearch = useMemo(() => debounce(onSearch, SEARCH_DELAY_MS), [onSearch]);
  useEffect(() => reportSearch.cancel, [reportSearch]);

  function changeText(newText) {
    setText(newText);
    reportSearch(newText.trim());
    if (newText === '') {
      reportSearch.flush();
    }
  }

  return (
    <View style={styles.box}>
      <Glyph name="magnify" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
      />
      {text !== '' && (
        <IconAction
          icon="close"
          label="Clear search"
          tone="secondary"
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.medium,
    borderRadius: RADII.control,
    backgroundColor: palette.track,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
