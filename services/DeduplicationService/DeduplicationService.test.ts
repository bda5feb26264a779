import {buildPerformer, buildRecord} from '@/test/helpers/fixtures';
import {LATER} from '@/test/model/mergeFixtures';
import {launchPhone} from '@/test/model/TestPhone';

jest.useFakeTimers({now: new Date('2026-06-01T00:00:00.000Z')});

async function launchPhoneWithDuplicate() {
  const phone = await launchPhone({hasApiUrl: false});
  phone.insertRows({
    performers: [buildPerformer(), buildPerformer({id: 'duplicate', createdAt: LATER})],
    records: [buildRecord({performerId: 'duplicate'})],
  });
  return phone;
}

describe('findDuplicatePerformer', () => {
  test('returns the other performer of a pair', async () => {
    const {deduplicationService} = await launchPhoneWithDuplicate();

    expect(deduplicationService.findDuplicatePerformer('mika')).toMatchObject({id: 'duplicate'});
  });

  test.each(['mika', 'duplicate'])('returns null for %s after one of the pair is deleted', async (performerId) => {
    const {deduplicationService, performerService} = await launchPhoneWithDuplicate();
    performerService.deletePerformer('mika');

    expect(deduplicationService.findDuplicatePerformer(performerId)).toBeNull();
  });
});

describe('combinePerformers', () => {
  test('unarchives the surviving performer when the duplicate is active', async () => {
    const {deduplicationService, performerService} = await launchPhoneWithDuplicate();
    performerService.updatePerformer('mika', {archived: true});

    await deduplicationService.combinePerformers('mika', 'duplicate');

    expect(performerService.getPerformer('mika').archived).toBe(false);
  });

  test.each([
    ['mika', 'duplicate'],
    ['duplicate', 'mika'],
  ])('returns the earlier performer of %s and %s', async (firstId, secondId) => {
    const {deduplicationService} = await launchPhoneWithDuplicate();

    expect(await deduplicationService.combinePerformers(firstId, secondId)).toBe('mika');
  });

  test('moves the records and keeps their updatedAt', async () => {
    const phone = await launchPhoneWithDuplicate();

    await phone.deduplicationService.combinePerformers('mika', 'duplicate');

    expect(phone.readRows().records).toEqual([buildRecord({performerId: 'mika'})]);
  });

  test('replaces a duplicate that has a soft-deleted record with a tombstone', async () => {
    const phone = await launchPhoneWithDuplicate();
    phone.recordService.deleteRecord('record-1');

    await phone.deduplicationService.combinePerformers('mika', 'duplicate');

    expect(phone.readRows()).toMatchObject({
      performers: [buildPerformer()],
      tombstones: [
        {entityType: 'performer', id: 'duplicate', deletedAt: '2026-06-01T00:00:00.000Z', replacementId: 'mika'},
      ],
    });
  });

  test('moves lastPerformerId to the surviving performer', async () => {
    const {deduplicationService, settingsService} = await launchPhoneWithDuplicate();
    await settingsService.updateSettings('app', {lastPerformerId: 'duplicate'});

    await deduplicationService.combinePerformers('mika', 'duplicate');

    expect(settingsService.getSettings().app.lastPerformerId).toBe('mika');
  });

  test('rejects two equal ids', async () => {
    const {deduplicationService} = await launchPhoneWithDuplicate();

    await expect(deduplicationService.combinePerformers('mika', 'mika')).rejects.toThrow('must differ');
  });
});
