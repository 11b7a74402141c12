// What a browser and the test renderer both accept, and a phone does not.
const HOLDS_TEXT = ['Text', 'TextInput'];

/** Describes each fault in a rendered tree, as `screen.toJSON()` gives it. */
export function nativeFaults(node, ancestors = []) {
  if (node === null) return [];
  if (Array.isArray(node)) return node.flatMap((child) => nativeFaults(child, ancestors));
  if (typeof node === 'string') {
    return HOLDS_TEXT.includes(ancestors.at(-1)) ? [] : [`"${node}" is outside a Text`];
  }
  if (node.type === 'Modal' && ancestors.includes('Modal'))
    return ['A Modal in a Modal freezes iOS on closing'];
  if (/NaN|Infinity|undefined/.test(node.props.d ?? ''))
    return [`Android crashes on the path ${node.props.d}`];
  return nativeFaults(node.children, [...ancestors, node.type]);
}
