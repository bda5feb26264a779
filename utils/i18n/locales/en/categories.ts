export const categories = {
  title: 'Categories',
  createTitle: 'New category',
  renameTitle: 'Rename category',
  addFirst: 'Add your first category',
  name: 'Category name',
  placeholder: 'New category name',
  none: 'No category',
  duplicate: 'You already have a category with this name',
  hint: 'Tap a category to rename it.',
  deleteNamed: 'Delete {{name}}',
  deleteDialog: {
    title: 'Delete “{{name}}”?',
    message_one: '{{count, number}} record will have no category. Its photos still count.',
    message_other: '{{count, number}} records will have no category. Their photos still count.',
    unused: 'No records use this category.',
  },
  empty: {
    title: 'Sort your photos your way',
    message: 'Add categories like Live, Release event or Online, then filter your stats by them.',
  },
} as const;
