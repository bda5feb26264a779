import {MemoryStorage} from '@/test/helpers/MemoryStorage';
import {SettingsService} from './SettingsService';

test('stores both of two concurrent changes', async () => {
  const storage = new MemoryStorage();
  const service = new SettingsService(storage);
  await Promise.all([
    service.updateSettings('app', {weekStart: 'mon'}),
    service.updateSettings('app', {lastPerformerId: 'mika'}),
  ]);

  const reloadedService = new SettingsService(storage);
  await reloadedService.loadSettings();

  expect(reloadedService.getSettings().app).toEqual({weekStart: 'mon', lastPerformerId: 'mika'});
});

test('keeps the previous value when the write fails', async () => {
  const storage = new MemoryStorage();
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
  const service = new SettingsService(storage);

  await expect(service.updateSettings('app', {weekStart: 'mon'})).rejects.toThrow('disk full');

  expect(service.getSettings().app.weekStart).toBe('sun');
});

test('loads settings of format version 1', async () => {
  const storedSettings = {
    app: {weekStart: 'mon', lastPerformerId: 'mika'},
    performerList: {sort: 'count'},
    reminders: {
      monthEndEnabled: true,
      monthEndTime: '22:30',
      monthStartEnabled: false,
      monthStartTime: '08:00',
      scheduledIds: ['monthEnd:2027-01'],
    },
    shareTemplate: {
      type: 'ranking',
      theme: 'night',
      showCounts: false,
      topN: 10,
      title: 'Tour',
      titlePeriodKey: '2026',
    },
  };
  const storage = new MemoryStorage();
  await storage.setItem('settings.v1', JSON.stringify(storedSettings));
  const service = new SettingsService(storage);

  await service.loadSettings();

  expect(service.getSettings()).toEqual(storedSettings);
});
