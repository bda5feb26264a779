import type {Translated} from '../../types/Translated';
import type {en} from '../en/en';

export const backup: Translated<typeof en.backup> = {
  title: 'バックアップ',
  backUpNow: 'バックアップ',
  signInAndBackUp: 'サインインしてバックアップ',
  done: 'バックアップしました',
  lastBackup: '前回 {{time}}',
  signedOutHint: 'サインインすると、機種変更後も記録を引き継げます。',
  unavailableHint: 'このバージョンではバックアップできません。記録はこの端末に保存されます。',
  status: {
    unavailable: 'バックアップは利用できません',
    signedOut: 'サインインしていません',
    neverBackedUp: 'バックアップ未作成',
    upToDate: 'すべてバックアップ済み',
    changesNotBackedUp: '未バックアップの変更あり',
    running: {
      backup: 'バックアップ中…',
      restore: '読み込み中…',
    },
    failed: {
      backup: 'バックアップに失敗',
      restore: '復元に失敗',
    },
  },
  restore: {
    action: '復元',
    title: 'データを復元',
    merge: {
      title: 'この端末のデータと統合',
      action: '統合する',
    },
    replace: {
      title: 'この端末のデータを置き換え',
      action: '置き換える',
    },
    keptRecords_other: 'この端末の新しい記録{{count, number}}件は残ります。',
    replaceDialog: {
      title: 'この端末のデータを置き換えますか？',
      message_other: 'バックアップにない変更{{count, number}}件が失われます。',
    },
    noBackup: {
      title: 'バックアップがありません',
      message: 'このアカウントには復元できるデータがありません。以前と同じメールアドレスかご確認ください。',
    },
    resultTitle: '復元しました',
    settingsFailed: '記録は復元しましたが、週の始まりの設定は復元できませんでした。',
  },
  conflict: {
    title: '先に統合が必要です',
    message: 'この端末にない変更があります。先にバックアップと統合してください。',
    action: '統合してバックアップ',
  },
  changes: {
    preview: {
      added: '{{items}}を追加します。',
      updated: '{{items}}を更新します。',
      removed: '{{items}}を削除します。',
      none: '変更される記録はありません。',
    },
    result: {
      added: '{{items}}を追加',
      updated: '{{items}}を更新',
      removed: '{{items}}を削除',
      none: 'この端末はすでに最新でした',
    },
  },
  differences: {
    open_other: '違いのある記録{{count, number}}件を見る',
    title: '違いのある記録',
    explanation: {
      merge: '統合すると、あとから変更されたほうが残ります。',
      replace: '置き換えると、バックアップの内容が残ります。',
    },
    local: 'この端末',
    backup: 'バックアップ',
    kept: '残す',
    deleted: '削除済み',
    absent: '記録なし',
  },
  errors: {
    offline: '接続できません。あとでもう一度お試しください',
    timeout: '通信に時間がかかりすぎました。電波の良い場所でお試しください。',
    unauthorized: 'サインアウトされました。もう一度サインインしてください。',
    revisionConflict: 'バックアップに、この端末にない変更があります。',
    payloadTooLarge: '記録が多すぎてバックアップできません。端末の記録はそのままです。',
    rateLimited: '試行回数が多すぎます。しばらくお待ちください。',
    invalidEmail: '正しいメールアドレスを入力してください',
    wrongCode: 'コードが違います。最新のメールを確認して、もう一度入力してください。',
    expiredCode: 'コードの有効期限が切れました。コードを再送信してください。',
    tooManyAttempts: 'コードの入力回数が上限に達しました。コードを再送信してください。',
    mailFailed: 'メールを送信できませんでした。アドレスを確認するか、あとでお試しください。',
    requestRefused: 'サーバーに受け付けられませんでした。アプリを更新してお試しください。',
    serverError: 'サーバーで問題が発生しています。あとでもう一度お試しください。',
    invalidResponse: 'サーバーに接続できませんでした。ログインが必要なWi-Fiの場合は、先にログインしてください。',
    unsupportedFormat: '新しいバージョンで作成されたバックアップです。アプリを更新してください。',
    interrupted: '完了する前にアプリが終了しました。もう一度お試しください。',
    localError: '端末で問題が発生しました。空き容量を確認して、もう一度お試しください。',
  },
};
