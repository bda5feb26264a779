import * as fc from 'fast-check';
import {BackupApiError} from '@/types/dependencies/BackupApiError';
import {indexVersions} from './ChangeLog';
import {EMAIL, FakeServer} from './FakeServer';
import {LOCAL_EDITS, type LocalEditName, type SelectItem} from './localEdits';
import {SimulatedPhone} from './SimulatedPhone';

const DAY_MS = 24 * 60 * 60 * 1000;
const CLOCK_SKEWS_MS = [-40 * DAY_MS, -DAY_MS, -1000, 0, 1000, DAY_MS, 40 * DAY_MS];

type Action = (phone: SimulatedPhone, applyEdit: () => Promise<void>, selectItem: SelectItem) => Promise<void>;

const ACTIONS: Record<string, {weight: number; run: Action}> = {
  edit: {weight: 55, run: (_phone, applyEdit) => applyEdit()},
  upload: {weight: 7, run: (phone) => phone.uploadBackup()},
  editDuringUpload: {weight: 4, run: (phone, applyEdit) => phone.uploadBackup(applyEdit)},
  loseUploadReply: {weight: 3, run: (phone) => phone.uploadBackup(() => Promise.reject(new BackupApiError('timeout')))},
  merge: {weight: 6, run: (phone) => phone.restoreBackup('merge')},
  editDuringPreview: {weight: 3, run: (phone, applyEdit) => phone.restoreBackup('merge', applyEdit)},
  mergeAndUpload: {weight: 12, run: (phone) => phone.mergeAndUpload()},
  replace: {weight: 2, run: (phone) => phone.restoreBackup('replace')},
  reinstall: {weight: 1, run: (phone) => phone.installApp()},
  deleteAllData: {weight: 1, run: (phone) => phone.deleteAllData()},
  switchAccount: {
    weight: 2,
    run: (phone, _applyEdit, selectItem) => phone.switchAccount(selectItem([EMAIL, 'other@example.com'])!),
  },
  advance31Days: {
    weight: 2,
    run: (phone) => {
      jest.advanceTimersByTime(31 * DAY_MS);
      return phone.relaunchApp();
    },
  },
  skewClock: {
    weight: 3,
    run: async (phone, _applyEdit, selectItem) => {
      phone.clockSkewMs = selectItem(CLOCK_SKEWS_MS)!;
    },
  },
};

const EDIT_NAMES = Object.keys(LOCAL_EDITS) as LocalEditName[];
const FREQUENT_EDIT_NAMES: LocalEditName[] = [
  'addRecord',
  'addRecord',
  'addRecord',
  'editRecord',
  'deleteRecord',
  'addPerformer',
];

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(5),
  action: fc.oneof(...Object.entries(ACTIONS).map(([name, {weight}]) => ({arbitrary: fc.constant(name), weight}))),
  editName: fc.constantFrom(...EDIT_NAMES, ...FREQUENT_EDIT_NAMES),
  /** Determines which rows and values the step uses. */
  selector: fc.nat(),
  /** Zero produces equal timestamps on different phones. */
  elapsedMs: fc.constantFrom(0, 1, 60_000),
});

export const historyArbitrary = fc.record({
  phoneCount: fc.integer({min: 2, max: 3}),
  steps: fc.array(fc.noShrink(stepArbitrary), {maxLength: 120, size: 'max'}),
});

type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Reads `selector` as a mixed-radix number, one digit for each selection. */
function createSelectItem(selector: number): SelectItem {
  let remainder = selector;
  return (items) => {
    const item = items[remainder % items.length];
    remainder = Math.floor(remainder / Math.max(items.length, 1));
    return item;
  };
}

async function assertConvergence(phones: SimulatedPhone[]) {
  for (const phone of phones) {
    await phone.switchAccount(EMAIL);
    await phone.mergeAndUpload();
  }
  const expectedVersions = indexVersions(phones.at(-1)!.app.readRows());
  for (const phone of phones) {
    await phone.restoreBackup('merge');
    phone.assertInvariants();
    expect(indexVersions(phone.app.readRows())).toEqual(expectedVersions);
    expect(phone.app.getStatus()).toBe('upToDate');
  }
}

/** Checks the invariants after each step, and at the end that all phones converge. Requires fake timers. */
export async function runHistory({phoneCount, steps}: History) {
  jest.setSystemTime(new Date('2026-06-01T00:00:00.000Z'));
  const server = new FakeServer();
  const accountLogs = {};
  const phones = Array.from({length: phoneCount}, () => new SimulatedPhone(server, accountLogs));
  try {
    for (const phone of phones) {
      await phone.installApp();
    }
    for (const {phoneIndex, action, editName, selector, elapsedMs} of steps) {
      const phone = phones[phoneIndex % phoneCount]!;
      const selectItem = createSelectItem(selector);
      jest.advanceTimersByTime(elapsedMs);
      await ACTIONS[action]!.run(phone, () => phone.applyEdit(editName, selectItem), selectItem);
      phone.assertInvariants();
    }
    await assertConvergence(phones);
  } finally {
    phones.forEach((phone) => phone.closeDatabase());
  }
}
