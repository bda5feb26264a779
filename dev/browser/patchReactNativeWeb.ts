import type {ReactElement} from 'react';
import {BackHandler, Linking, ScrollView, TextInput} from 'react-native';
import type {Overlays} from '../types';

interface WebScrollViewProps {
  contentOffset?: {y: number};
  onLayout?: (event: {nativeEvent: {target: HTMLElement}}) => void;
}

// The wheel picker sets its initial value through contentOffset.
function addContentOffsetSupport(): void {
  const scrollView = ScrollView as unknown as {render: (props: WebScrollViewProps, ref: unknown) => ReactElement};
  const {render} = scrollView;
  scrollView.render = ({contentOffset, ...props}, ref) =>
    render(
      contentOffset ? {...props, onLayout: ({nativeEvent}) => (nativeEvent.target.scrollTop = contentOffset.y)} : props,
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
  addContentOffsetSupport();
  document.addEventListener('scroll', preventScrollingOfClippedViews, {capture: true});
}
