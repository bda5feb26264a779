import type {Translated} from '../../types/Translated';
import type {en} from '../en/en';

export const reminders: Translated<typeof en.reminders> = {
  title: 'リマインダー',
  monthEnd: {
    label: '月末',
    description: '毎月の最終日にお知らせします',
    notificationTitle: '今日で{{month}}もおしまい',
    notificationBody: '記録し忘れはありませんか？今月の枚数をチェックしましょう。',
  },
  monthStart: {
    label: '月初',
    description: '毎月1日にお知らせします',
    notificationTitle: '{{month}}は何枚撮った？',
    notificationBody: '先月をふり返って、まとめ画像をつくりましょう。',
  },
  timeLabel: '{{label}}の通知時刻：{{time}}',
  hour: '時',
  minute: '分',
  setTime: 'この時刻にする',
  blocked: '通知がオフになっています。リマインダーを受け取るには、端末の設定で通知を許可してください。',
  failed: 'リマインダーを更新できませんでした。もう一度お試しください。',
  exactAlarm: {
    title: '時間ぴったりに通知',
    message: '今は最大1時間ほど遅れることがあります。',
    action: '許可',
  },
};
