import { runInNewContext } from 'node:vm';

import * as components from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';

type LayoutNode = { type: string; props: Record<string, any> };

const createNode = (type: string, props: object) => ({ type, props });

/** The widget extension's globals, with each component reduced to its name. */
const EXTENSION_GLOBALS = {
  ...Object.fromEntries(Object.keys(components).map((name) => [name, name])),
  ...modifiers,
  _jsx: createNode,
  _jsxs: createNode,
  _jsxDEV: createNode,
  _jsxFileName: 'widget',
};

/** Evaluates a compiled layout in isolation, as the extension does, so a reference to an import throws. */
export function evaluateLayout(source: unknown, props: object | undefined, environment: object) {
  return runInNewContext(`(${source})`, { ...EXTENSION_GLOBALS })(props, environment);
}

/** Lists `node` and its descendants in order, with the text children as strings. */
function flattenTree(node: LayoutNode | string | undefined): (LayoutNode | string)[] {
  if (!node) return [];
  if (typeof node === 'string') return [node];
  return [node, ...[node.props.children].flat(Infinity).flatMap(flattenTree)];
}

export function listTexts(node: LayoutNode) {
  return flattenTree(node).filter((child) => typeof child === 'string' && child.trim() !== '');
}

export function listTimerEnds(node: LayoutNode) {
  return flattenTree(node).flatMap((child) =>
    typeof child !== 'string' && child.props.timerInterval ? [child.props.timerInterval.upper.getTime()] : [],
  );
}
