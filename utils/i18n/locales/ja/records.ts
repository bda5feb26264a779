import type {Translated} from '../../types/Translated';
import type {en} from '../en/en';

export const records: Translated<typeof en.records> = {
  title: '記録',
  editTitle: '記録を編集',
  today: '今日',
  todayWithDate: '今日 {{date}}',
  selectedDate: '日付：{{date}}',
  chooseDate: '日付を選ぶ',
  hasRecords: '記録あり',
  backdated: '過去の日付に記録中',
  backToToday: '今日に戻る',
  allPerformers: '全{{performerCount}}人',
  choosePerformer: '推しを選ぶ',
  searchOrAdd: '検索、または新しい名前を入力',
  addNamed: '「{{name}}」を追加',
  count: '枚数',
  increase: '1枚増やす',
  decrease: '1枚減らす',
  invalidCount: '{{min}}〜{{max}}の枚数を入力してください',
  category: 'カテゴリ',
  selectedCategory: 'カテゴリ：{{name}}',
  memo: 'メモ（任意）',
  saved: '{{name}}と{{photoCount}}枚を記録',
  shareDay: '{{date}}をシェア',
  undo: '取り消す',
  updated: '記録を更新しました',
  deleted: '記録を削除しました',
  delete: '記録を削除',
  deleteDialog: {
    title: 'この記録を削除しますか？',
    message: '{{date}}の{{name}}との{{photos}}が、記録と集計から削除されます。',
  },
  welcome: {
    title: '1枚1枚を、ちゃんと記録',
    message: 'まずは一緒に撮る推しを登録しましょう。あとは1〜2タップで記録完了。電波がなくても大丈夫です。',
    restore: 'バックアップから復元',
  },
  allArchived: {
    title: '全員アーカイブ中です',
    message: '新しい推しを追加するか、アーカイブを解除すると記録を続けられます。',
    openList: 'アーカイブ中の推しを見る',
  },
  emptyMonth: {
    title: 'まだ記録がありません',
    message: '推しを選んで「保存」をタップしましょう。',
  },
};
