export type CategoryFilter = {type: 'all'} | {type: 'uncategorized'} | {type: 'category'; categoryId: string};
