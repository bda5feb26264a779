import type {TFunction} from 'i18next';
import type {RestoreChanges} from '@/services/RestoreService/types/RestoreChanges';

const CHANGE_KINDS = ['added', 'updated', 'removed'] as const;

/** Returns one sentence for each kind of change, as in "Adds 36 records, 2 performers." */
export function describeChanges(changes: RestoreChanges, stage: 'preview' | 'result', t: TFunction): string[] {
  const sentences = CHANGE_KINDS.flatMap((kind) => {
    const recordCount = changes.records[`${kind}Count`];
    const performerCount = changes.performers[`${kind}Count`];
    const categoryCount = changes.categories[`${kind}Count`];
    const items = [
      recordCount > 0 && t('common.recordCount', {count: recordCount}),
      performerCount > 0 && t('common.performerCount', {count: performerCount}),
      categoryCount > 0 && t('common.categoryCount', {count: categoryCount}),
    ].filter(Boolean);
    return items.length === 0
      ? []
      : t(`backup.changes.${stage}.${kind}`, {items: items.join(t('common.listSeparator'))});
  });
  return sentences.length === 0 ? [t(`backup.changes.${stage}.none`)] : sentences;
}
