import {createStylesHook, RADII, SPACING, TYPOGRAPHY} from '../../theme';

/** The box that every form control shares. */
export const useControlStyles = createStylesHook(palette => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: RADII.control,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  focusedBox: {borderColor: palette.tones.accent.marker},
  invalidBox: {borderColor: palette.tones.danger.marker},
  disabledBox: {backgroundColor: palette.page},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.medium,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
