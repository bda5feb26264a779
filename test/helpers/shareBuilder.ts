import {screen, within} from '@testing-library/react-native';
import {buildCategory, buildPerformer, buildRecord} from './fixtures';
import {renderApp} from './renderApp';
import {openTab, pressButton, selectOption, toggleSwitch} from './userActions';

const COUNTS = {Mika: 18, Rin: 11, Yui: 7, Sora: 4};
const rows = {
  categories: [buildCategory()],
  performers: Object.keys(COUNTS).map((name) => buildPerformer({id: name, name})),
  records: Object.entries(COUNTS).map(([name, count]) =>
    buildRecord({id: `record-${name}`, date: '2026-12-05', performerId: name, count, categoryId: 'live'}),
  ),
};

export function renderAppWithRanking() {
  return renderApp({rows});
}

export async function openBuilder() {
  const app = await renderAppWithRanking();
  await openTab('Stats');
  await pressButton('Share');
  return app;
}

export async function selectTopThreeWithoutCounts() {
  await selectOption('Ranking');
  await pressButton(/^Options/);
  await selectOption('Top 3');
  await toggleSwitch('Show counts');
  await pressButton('Done');
}

export function getTexts(element) {
  return within(element)
    .getAllByText(/\w/, {includeHiddenElements: true})
    .map((text) => String(text.props.children));
}

export function getPreviewTexts() {
  return getTexts(screen.getByLabelText(/^Preview/));
}

export function getCaptureView() {
  return screen.getByTestId('capture-view', {includeHiddenElements: true});
}
