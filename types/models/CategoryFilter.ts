export type CategoryFilter = {type: 'all'} | {type: 'uncategorized'} | {type: 'category'; categoryId: string};

export const ALL_CATEGORIES: CategoryFilter = {type: 'all'};
