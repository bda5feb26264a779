import type {TestPhone} from './TestPhone';

// The lists are short, so that phones often create duplicates and change the same rows.
const PERFORMER_NAMES = ['Mika', 'ＭＩＫＡ', 'Rin'];
const GROUPS = [null, 'Lumière', 'Nocturne'];
const CATEGORY_NAMES = ['Live', 'live', 'Event', 'Online'];

/** Returns one of `items`, or `undefined` when there is none. */
export type SelectItem = <Item>(items: readonly Item[]) => Item | undefined;

/** Returns the id of the row that the user changed, or `undefined` when the edit is not possible. */
type LocalEdit = (phone: TestPhone, selectItem: SelectItem) => Promise<string | undefined> | string | undefined;

function editRow<Row extends {id: string}>(row: Row | undefined, applyEdit: (id: string) => void) {
  if (row) {
    applyEdit(row.id);
  }
  return row?.id;
}

function selectRecord(phone: TestPhone, selectItem: SelectItem) {
  return selectItem(phone.readRows().records.filter((record) => record.deletedAt === null));
}

function selectRecordInput(phone: TestPhone, selectItem: SelectItem) {
  const performer = selectItem(phone.performerService.listPerformers());
  const categoryId = selectItem([null, ...phone.categoryService.listCategories()])?.id ?? null;
  const count = selectItem([1, 2, 3, 5, 8, 13, 999])!;
  return performer && {date: '2026-01-01', performerId: performer.id, count, categoryId, memo: null};
}

function selectPerformerInput(selectItem: SelectItem) {
  return {name: selectItem(PERFORMER_NAMES), group: selectItem(GROUPS)};
}

function selectCategoryName(phone: TestPhone, selectItem: SelectItem) {
  return selectItem(CATEGORY_NAMES.filter((name) => phone.categoryService.isNameAvailable(name, null)));
}

export const LOCAL_EDITS = {
  addRecord: (phone, selectItem) => {
    const input = selectRecordInput(phone, selectItem);
    return input && phone.createRecord(input).id;
  },
  editRecord: (phone, selectItem) =>
    editRow(selectRecord(phone, selectItem), (id) =>
      phone.recordService.updateRecord(id, selectRecordInput(phone, selectItem)!),
    ),
  deleteRecord: (phone, selectItem) =>
    editRow(selectRecord(phone, selectItem), (id) => phone.recordService.deleteRecord(id)),
  addPerformer: (phone, selectItem) => phone.createPerformer(selectPerformerInput(selectItem)).id,
  editPerformer: ({performerService}, selectItem) =>
    editRow(selectItem(performerService.listPerformers()), (id) =>
      performerService.updatePerformer(id, selectPerformerInput(selectItem)),
    ),
  movePerformer: ({performerService}, selectItem) => {
    const performers = performerService.listPerformers();
    return editRow(selectItem(performers), (id) =>
      performerService.movePerformer(id, selectItem([...performers.keys()])!),
    );
  },
  deletePerformer: ({performerService}, selectItem) => {
    const deletablePerformers = performerService.listPerformers().filter(({id}) => !performerService.hasRecords(id));
    return editRow(selectItem(deletablePerformers), (id) => performerService.deletePerformer(id));
  },
  combinePerformers: async ({performerService, deduplicationService}, selectItem) => {
    const performer = selectItem(performerService.listPerformers());
    const duplicate = performer && deduplicationService.findDuplicatePerformer(performer.id);
    if (!duplicate) {
      return undefined;
    }
    const survivorId = await deduplicationService.combinePerformers(performer.id, duplicate.id);
    return survivorId === performer.id ? duplicate.id : performer.id;
  },
  addCategory: (phone, selectItem) => {
    const name = selectCategoryName(phone, selectItem);
    return name && phone.categoryService.createCategory({name}).id;
  },
  renameCategory: (phone, selectItem) => {
    const name = selectCategoryName(phone, selectItem);
    const category = selectItem(phone.categoryService.listCategories());
    return name && editRow(category, (id) => phone.categoryService.renameCategory(id, {name}));
  },
  deleteCategory: ({categoryService}, selectItem) =>
    editRow(selectItem(categoryService.listCategories()), (id) => categoryService.deleteCategory(id)),
} satisfies Record<string, LocalEdit>;

export type LocalEditName = keyof typeof LOCAL_EDITS;
