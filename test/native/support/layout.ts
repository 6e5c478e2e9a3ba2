/** Jest computes no layout, so these helpers send the native events and inspect the host tree. */
import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { KEYBOARD_HEIGHT, WINDOW_FRAME } from './constants';

export const getStyle = (element) => StyleSheet.flatten(element.props.style) ?? {};

export const getAncestors = ({ parent }) => (parent ? [parent, ...getAncestors(parent)] : []);

const isContent = ({ type, props }) => ['Text', 'TextInput'].includes(type) || props.accessible;

const describeElement = ({ type, props }) =>
  `${type} ${props['aria-label'] ?? props.accessibilityLabel ?? props.children}`;

/** Describes each text, input and control under `root` that has no ancestor matching `predicate`. */
export const listContentOutside = (root, predicate) =>
  root
    .queryAll(isContent)
    .filter((element) => !getAncestors(element).some(predicate))
    .map(describeElement);

export const isSafeAreaView = ({ type, props }) =>
  type === 'RNCSafeAreaView' && Object.values(props.edges).every((mode) => mode === 'additive');

export const hasKeyboardPadding = (element) => getStyle(element).paddingBottom === KEYBOARD_HEIGHT;

const laidOutViews = new WeakSet();

/** Sends each view its first `layout` event, with the window's frame. */
export function layOutNewViews() {
  const isNew = (view) => view.props.onLayout && !laidOutViews.has(view);
  for (const view of screen.container.queryAll(isNew)) {
    laidOutViews.add(view);
    view.props.onLayout({ nativeEvent: { layout: WINDOW_FRAME }, persist: noop });
  }
}

function emitKeyboardEvent(action, height) {
  const { width, height: windowHeight } = WINDOW_FRAME;
  const event = { endCoordinates: { screenX: 0, screenY: windowHeight - height, width, height } };
  return act(async () => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${action}`, event);
    DeviceEventEmitter.emit(`keyboardDid${action}`, event);
  });
}

export async function showKeyboard() {
  await act(async () => layOutNewViews());
  await emitKeyboardEvent('Show', KEYBOARD_HEIGHT);
}

export const hideKeyboard = () => emitKeyboardEvent('Hide', 0);
