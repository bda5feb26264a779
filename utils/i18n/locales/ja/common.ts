import type {Translated} from '../../types/Translated';
import type {en} from '../en/en';

export const common: Translated<typeof en.common> = {
  save: '保存',
  add: '追加',
  delete: '削除',
  cancel: 'キャンセル',
  close: '閉じる',
  done: '完了',
  back: '戻る',
  retry: 'もう一度試す',
  clearSearch: '検索をクリア',
  openSystemSettings: '端末の設定を開く',
  listSeparator: '、',
  previous: {
    month: '前の月',
    year: '前の年',
  },
  next: {
    month: '次の月',
    year: '次の年',
  },
  photoUnit_other: '枚',
  photoCount_other: '{{count, number}}枚',
  eventDayCount_other: '現場{{count, number}}日',
  recordCount_other: '記録{{count, number}}件',
  performerCount_other: 'メンバー{{count, number}}人',
  categoryCount_other: 'カテゴリ{{count, number}}件',
  nameRequired: '名前を入力してください',
  tooLong: '{{maxLength}}文字以内で入力してください',
  writeFailed: '保存できませんでした。端末の空き容量を確認して、もう一度お試しください。',
  discard: {
    title: '変更を破棄しますか？',
    message: '入力した内容はまだ保存されていません。',
    confirm: '破棄',
    cancel: '編集を続ける',
  },
  crash: {
    title: '問題が発生しました',
    message:
      '記録は端末に残っています。もう一度試しても直らない場合は、空き容量を増やすか、アプリを再起動してください。',
  },
};
