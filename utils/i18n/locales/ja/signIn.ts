import type {Translated} from '../../types/Translated';
import type {en} from '../en/en';

export const signIn: Translated<typeof en.signIn> = {
  title: 'サインイン',
  email: {
    title: '記録をバックアップ',
    message: '6桁のコードをメールでお送りします。パスワードは不要です。',
    label: 'メールアドレス',
    send: 'コードを送信',
    enterCode: '届いているコードを入力する',
    privacy: 'メールアドレスはバックアップへのサインインにのみ使用します。',
  },
  code: {
    title: 'コードを入力',
    message: '{{email}} にコードを送信しました。有効期限は{{minutes}}分です。',
    label: '6桁のコード',
    resend: 'コードを再送信',
    resendIn: '再送信まで{{seconds}}秒',
    resent: '新しいコードを送信しました',
    changeEmail: '別のアドレスを使う',
  },
  rateLimitedRetryIn: 'コードは送信済みです。{{duration}}後に再送信できます。',
  tooManyAttemptsRetryIn: 'コードの入力回数が上限に達しました。{{duration}}後に再送信してください。',
  seconds_other: '{{count}}秒',
  minutes_other: '{{count}}分',
  hours_other: '{{count}}時間',
};
