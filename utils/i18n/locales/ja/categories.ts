import type {Translated} from '../../types/Translated';
import type {en} from '../en/en';

export const categories: Translated<typeof en.categories> = {
  title: 'カテゴリ',
  createTitle: 'カテゴリを追加',
  renameTitle: 'カテゴリ名を変更',
  addFirst: '最初のカテゴリを追加',
  name: 'カテゴリ名',
  placeholder: '新しい名前（例：ライブ）',
  none: 'カテゴリなし',
  duplicate: '同じ名前のカテゴリがすでにあります',
  hint: 'カテゴリをタップすると名前を変更できます。',
  deleteNamed: '{{name}}を削除',
  deleteDialog: {
    title: '「{{name}}」を削除しますか？',
    message_other: '{{count, number}}件の記録が「カテゴリなし」になります。枚数はそのまま残ります。',
    unused: 'このカテゴリを使っている記録はありません。',
  },
  empty: {
    title: 'カテゴリで整理しよう',
    message: '「ライブ」「リリイベ」「オンライン」などを追加すると、集計を絞り込めます。',
  },
};
