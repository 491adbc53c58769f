import {readFileSync} from 'node:fs';
import {StyleSheet} from 'react-native';
import STYLE_ATTRIBUTES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

// The roles exist only as a Flow type.
const ROLES = readFileSync(
  require.resolve('react-native/Libraries/Components/View/ViewAccessibility'),
  'utf8',
)
  .match(/export type Role =[^;]+/)[0]
  .match(/(?<=')\w+(?=')/g);
// A Modal needs no label on a phone. Other components take accessibilityLabel alone.
const TYPES_WITH_ARIA_LABEL = ['Image', 'Modal', 'Text', 'TextInput', 'View'];
const CSS_UNIT_PATTERN = /^-?[\d.]+(px|r?em|vh|vw)$/;

function findStyleProblems({type, props}) {
  return Object.entries(StyleSheet.flatten(props.style) ?? {})
    .filter(([, value]) => value !== undefined)
    .filter(
      ([name, value]) =>
        !(name in STYLE_ATTRIBUTES) || Number.isNaN(value) || CSS_UNIT_PATTERN.test(value),
    )
    .map(([name, value]) => `<${type}> has the unsupported style ${name}: ${value}`);
}

function findAccessibilityProblems({type, props}) {
  const {role, 'aria-label': label, 'aria-valuenow': value = 0} = props;
  return [
    role && !ROLES.includes(role) && `<${type}> has the unsupported role "${role}"`,
    label && !TYPES_WITH_ARIA_LABEL.includes(type) && `<${type}> ignores aria-label "${label}"`,
    !Number.isInteger(value) && `<${type}> needs an integer aria-valuenow, got ${value}`,
  ].filter(Boolean);
}

/** Lists what a browser accepts and a phone does not, in `node`, a result of `toJSON`. */
export function findNativeProblems(node, isInsideText = false) {
  if (typeof node === 'string') {
    return isInsideText ? [] : [`the text "${node}" is outside <Text>`];
  }
  return [
    ...findStyleProblems(node),
    ...findAccessibilityProblems(node),
    ...(node.children ?? []).flatMap(child => findNativeProblems(child, node.type === 'Text')),
  ];
}
