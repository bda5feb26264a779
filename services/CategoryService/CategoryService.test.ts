import {createTestServices} from '@/test/helpers/createTestServices';
import {buildCategory, buildPerformer, buildRecord} from '@/test/helpers/fixtures';

const rows = {
  performers: [buildPerformer()],
  categories: [buildCategory()],
  records: [buildRecord({categoryId: 'live'})],
};

test.each(['live', ' Live ', 'ＬＩＶＥ'])('rejects "%s" as a duplicate of Live', async (name) => {
  const {categoryService} = await createTestServices(rows);

  expect(() => categoryService.createCategory({name})).toThrow('name must be unique');
});

test('renames a category to another spelling of its own name', async () => {
  const {categoryService} = await createTestServices(rows);

  categoryService.renameCategory('live', {name: 'LIVE'});

  expect(categoryService.listCategories()).toMatchObject([{name: 'LIVE'}]);
});

test('accepts the name of a deleted category', async () => {
  const {categoryService} = await createTestServices(rows);
  categoryService.deleteCategory('live');

  const category = categoryService.createCategory({name: 'Live'});

  expect(categoryService.listCategories()).toEqual([category]);
});

test('clears categoryId on deletion without changing updatedAt of the records', async () => {
  const {categoryService, readRows} = await createTestServices(rows);

  categoryService.deleteCategory('live');

  expect(readRows().records).toEqual([buildRecord({categoryId: null})]);
});
