import type {Translated} from '../../types/Translated';
import type {en} from '../en/en';

export const share: Translated<typeof en.share> = {
  title: 'シェア画像',
  typeLabel: '画像の種類',
  ranking: 'ランキング',
  summary: {
    month: '月のまとめ',
    year: '年のまとめ',
    allTime: '全期間のまとめ',
  },
  previewSummary: 'プレビュー：{{title}}。{{names}}',
  options: 'オプション',
  titleLabel: 'タイトル',
  theme: 'テーマカラー',
  themes: {
    rose: 'ローズ',
    night: 'ナイト',
    sky: 'スカイ',
    mint: 'ミント',
    lemon: 'レモン',
    lavender: 'ラベンダー',
  },
  topNLabel: '表示する人数',
  topN: 'トップ{{topN}}',
  showCounts: '枚数を表示',
  countsShown: '枚数表示',
  countsHidden: '枚数非表示',
  create: '作成してシェア',
  saveToPhotos: '写真に保存',
  saved: '写真に保存しました',
  createFailed: '画像を作成できませんでした。お手数ですが、もう一度お試しください。',
  saveFailed: '画像を保存できませんでした。お手数ですが、もう一度お試しください。',
  permissionDenied: '写真への保存が許可されていません。シェアはできます。',
  emptyHint: 'この期間に1枚以上記録すると、画像を作成できます。',
  image: {
    totalUnit_other: '枚撮りました',
    rankingTitle: '枚数ランキング',
    title: {
      day: 'この日の現場まとめ',
      month: '1か月のまとめ',
      year: '1年のまとめ',
      allTime: 'これまでのまとめ',
    },
    more: 'ほか{{performerCount}}人',
  },
};
