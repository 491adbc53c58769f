export const SPACING = {tiny: 4, small: 8, medium: 12, large: 16, section: 24, page: 32};
export const RADII = {badge: 6, control: 10, surface: 12, sheet: 20};
export const MIN_TARGET_SIZE = 44;

export const TYPOGRAPHY = {
  hero: {
    fontSize: 34,
    lineHeight: 42,
    fontWeight: '700',
    letterSpacing: -0.5,
    fontVariant: ['tabular-nums'],
  },
  heading: {fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.2},
  subheading: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
  figure: {fontSize: 20, lineHeight: 26, fontWeight: '600', fontVariant: ['tabular-nums']},
  title: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
  emphasis: {fontSize: 15, lineHeight: 21, fontWeight: '500'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  label: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
  detail: {fontSize: 13, lineHeight: 18, fontWeight: '400'},
  badge: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
};

/** The size of the brand mark on the native launch screens, which the first frames continue. */
export const LAUNCH_MARK_SIZE = 96;
