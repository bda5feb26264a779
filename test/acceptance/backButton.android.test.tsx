import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {buildPerformer, buildRecord} from '../helpers/fixtures';
import {renderApp} from '../helpers/renderApp';
import {advanceTime, pressButton} from '../helpers/userActions';

test('closes an open sheet before its screen', async () => {
  await renderApp({rows: {performers: [buildPerformer()], records: [buildRecord({date: '2026-12-05'})]}});
  await pressButton('Mika · 1 photo');
  await pressButton(/^Date:/);

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();

  expect(screen.queryByText('Choose a date')).not.toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Edit record'})).toBeOnTheScreen();
});
