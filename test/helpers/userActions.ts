import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {AppState, StyleSheet} from 'react-native';

/** Longer than a double tap, so that consecutive actions count as separate. */
const ACTION_INTERVAL_MS = 600;

export async function advanceTime(durationMs = ACTION_INTERVAL_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressElement(element) {
  await userEvent.press(element);
  await advanceTime();
}

export async function pressButton(name: string | RegExp) {
  await pressElement(screen.getByRole('button', {name}));
}

export async function selectOption(name: string | RegExp) {
  await pressElement(screen.getByRole('radio', {name}));
}

export async function toggleSwitch(name: string) {
  await pressElement(screen.getByRole('switch', {name}));
}

export async function openTab(name: 'Log' | 'Performers' | 'Stats' | 'Settings') {
  await pressElement(screen.getByLabelText(name));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function logPhotos(countText: string) {
  await fillField('Number of photos', countText);
  await pressButton('Save');
}

/** Returns the app to the foreground at `time`. */
export async function resumeApp(time = new Date()) {
  jest.setSystemTime(time);
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => activeCalls.forEach(([, listener]) => listener('active')));
  await advanceTime();
}

// FlashList recycles its cells, so their order on screen is that of their offsets and not that of the tree.
function getListOffset(element) {
  return element ? (StyleSheet.flatten(element.props.style)?.top ?? getListOffset(element.parent)) : 0;
}

/** Returns the accessibility labels of the visible elements with `role` that match `pattern`, in screen order. */
export function getLabels(role: string, pattern: RegExp) {
  return screen
    .queryAllByRole(role)
    .sort((left, right) => getListOffset(left) - getListOffset(right))
    .map(({props}) => props.accessibilityLabel ?? props['aria-label'])
    .filter((label) => label && pattern.test(label));
}

/** Returns the labels of the record, performer or ranking rows, as in "Mika · 3 photos". */
export function getRowLabels() {
  return getLabels('button', /(?<!\d{4}) · [\d,]+ photos?/);
}
