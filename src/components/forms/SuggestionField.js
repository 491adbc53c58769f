import {useWatch} from 'react-hook-form';
import {ScrollView, View} from 'react-native';
import {createStylesHook, MIN_TARGET_SIZE, RADII, SPACING} from '../../theme';
import {isSameLabel} from '../../utils/labels';
import {matchesSearch} from '../../utils/text';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import {TextInputField} from './TextInputField';

const MAX_SUGGESTION_COUNT = 12;

/** Free text, with the `suggestions` that match it as chips underneath. Takes the props of TextInputField. */
export function SuggestionField({suggestions, ...fieldProps}) {
  const {form, name, label} = fieldProps;
  const styles = useStyles();
  const text = useWatch({control: form.control, name}) ?? '';
  const hasExactMatch = suggestions.some(suggestion => isSameLabel(suggestion, text));
  const shownSuggestions = suggestions
    .filter(suggestion => hasExactMatch || matchesSearch(suggestion, text))
    .slice(0, MAX_SUGGESTION_COUNT);

  function renderChip(suggestion) {
    const isSelected = isSameLabel(suggestion, text);
    return (
      <Touchable
        key={suggestion}
        aria-label={`Use ${label.toLowerCase()} ${suggestion}`}
        onPress={() => form.setValue(name, suggestion, {shouldDirty: true, shouldValidate: true})}
        style={styles.target}>
        <View style={[styles.chip, isSelected && styles.selectedChip]}>
          <AppText variant="detail" tone={isSelected ? 'accent' : 'primary'} numberOfLines={1}>
            {suggestion}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <TextInputField {...fieldProps} />
      {shownSuggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.chips}>
          {shownSuggestions.map(renderChip)}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  scroller: {marginHorizontal: -SPACING.large, marginTop: 2, marginBottom: -6},
  chips: {gap: SPACING.small, paddingHorizontal: SPACING.large},
  target: {minHeight: MIN_TARGET_SIZE, justifyContent: 'center', borderRadius: RADII.sheet},
  chip: {
    maxWidth: 220,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
  selectedChip: {
    borderColor: palette.tones.accent.marker,
    backgroundColor: palette.tones.accent.tint,
  },
}));
