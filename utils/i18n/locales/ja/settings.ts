import type {Translated} from '../../types/Translated';
import type {en} from '../en/en';

export const settings: Translated<typeof en.settings> = {
  title: '設定',
  general: '一般',
  weekStart: '週の始まり',
  weekdays: {
    sun: '日曜日',
    mon: '月曜日',
  },
  signOut: {
    label: 'サインアウト',
    title: 'サインアウトしますか？',
    message: '端末の記録も、アカウントのバックアップもそのまま残ります。',
    done: 'サインアウトしました',
  },
  deleteAccount: {
    label: 'アカウントを削除',
    title: 'アカウントを削除しますか？',
    message: 'アカウント（{{email}}）とバックアップが完全に削除されます。この端末の記録は残ります。',
    done: 'アカウントを削除しました',
  },
  deleteAllData: {
    label: 'すべてのデータを削除',
    title: 'この端末のデータをすべて削除しますか？',
    message:
      'この端末の記録・推し・カテゴリ・リマインダー・設定がすべて削除され、サインアウトします。アカウントのバックアップは削除されません。',
    done: 'すべてのデータを削除しました',
  },
};
