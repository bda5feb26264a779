import type {Translated} from '../../types/Translated';
import type {en} from '../en/en';

export const stats: Translated<typeof en.stats> = {
  title: '集計',
  share: 'シェア',
  periodLabel: '期間',
  period: {
    month: '月',
    year: '年',
    allTime: '全期間',
  },
  dateRange: '{{start}}〜{{end}}',
  allCategories: 'すべて',
  previousTotal: '{{period}}：{{photoCount, number}}枚',
  eventDayUnit_other: '現場日数',
  performerUnit_other: '人',
  others: 'その他',
  rank: '{{rank}}位',
  dailyChartSummary: '日別の枚数。{{values}}',
  donutSummary: '枚数の割合。{{values}}',
  scrollHint: 'スワイプで過去の月へ',
  empty: {
    title: 'この期間は記録なし',
    message: '記録すると、合計・グラフ・ランキングがここに表示されます。',
    filteredMessage: '別のカテゴリや期間を選んでみてください。',
  },
  suggestion: {
    title: '{{month}}もおつかれさまでした！',
    action: 'まとめ画像をつくる',
    dismiss: '閉じる',
  },
  detail: {
    firstPhoto: 'はじめての1枚 {{date}}',
    allTime: '累計',
    inPeriod: '{{period}}',
    byMonth: '月別の枚数',
    removeFilter: '「{{name}}」の絞り込みを解除',
    empty: {
      title: 'まだ記録がありません',
      message: '{{name}}との記録がここに表示されます。',
      filteredMessage: '絞り込みを解除すると、{{name}}との記録をすべて表示できます。',
    },
  },
};
