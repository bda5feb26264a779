import type {ReactElement} from 'react';
import {BackHandler, Linking, ScrollView, TextInput} from 'react-native';
import type {Overlays} from '../types';

interface WebScrollViewProps {
  contentOffset?: {y: number};
  snapToOffsets?: number[];
  onLayout?: (event: {nativeEvent: {target: HTMLElement}}) => void;
}

function initializeWheel(element: HTMLElement, {contentOffset, snapToOffsets}: WebScrollViewProps): void {
  const itemHeight = snapToOffsets?.[1] ?? 1;
  element.scrollTop = contentOffset?.y ?? 0;
  element.onscrollend = () => (element.scrollTop = Math.round(element.scrollTop / itemHeight) * itemHeight);
}

// The wheel picker sets its initial value through contentOffset and snaps through snapToOffsets.
function addWheelPickerSupport(): void {
  const scrollView = ScrollView as unknown as {render: (props: WebScrollViewProps, ref: unknown) => ReactElement};
  const {render} = scrollView;
  scrollView.render = (props, ref) =>
    render(
      props.snapToOffsets ? {...props, onLayout: (event) => initializeWheel(event.nativeEvent.target, props)} : props,
      ref,
    );
}

// A browser scrolls even a clipping view to reveal a focused input, such as one in a sheet that is still sliding in.
function preventScrollingOfClippedViews({target}: Event): void {
  if (target instanceof HTMLElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

/** Adds the parts of React Native that the app or its libraries use and react-native-web lacks. */
export function patchReactNativeWeb({showBanner}: Overlays): void {
  Object.assign(TextInput.State, {currentlyFocusedInput: () => null});
  Object.assign(BackHandler, {addEventListener: () => ({remove: () => undefined})});
  Object.assign(Linking, {
    openSettings: async () => showBanner({title: 'System settings', body: 'A phone opens the app’s permissions here.'}),
  });
  addWheelPickerSupport();
  document.addEventListener('scroll', preventScrollingOfClippedViews, {capture: true});
}
