import type {EmailLocale} from '@/contract/api';
import {SIGN_IN_CODE_TTL_MINUTES} from '@/contract/limits';

interface EmailTranslation {
  heading: string;
  instruction: string;
  warning: string;
}

interface EmailContent {
  subject: string;
  text: string;
  html: string;
}

const TRANSLATIONS: Record<EmailLocale, EmailTranslation> = {
  en: {
    heading: 'Your Nanmai sign-in code',
    instruction: `Enter this code in the app to back up or restore your records. It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes.`,
    warning: 'Never share this code. If you didn’t ask for it, you can ignore this email.',
  },
  ja: {
    heading: 'Nanmaiのサインインコード',
    instruction: `記録をバックアップ・復元するには、このコードをアプリに入力してください。${SIGN_IN_CODE_TTL_MINUTES}分以内に1回だけ使えます。`,
    warning: 'このコードは誰にも教えないでください。心当たりがない場合は、このメールを破棄してください。',
  },
};

// Email clients support tables and inline styles, and little else.
function renderHtml(code: string, locale: EmailLocale): string {
  const {heading, instruction, warning} = TRANSLATIONS[locale];
  return `<!doctype html>
<html lang="${locale}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="format-detection" content="telephone=no">
    <title>${heading}</title>
  </head>
  <body style="margin:0;padding:32px 16px;background:#F7F6F7;color:#1E1B20;font-family:-apple-system,'Segoe UI',Roboto,'Hiragino Sans',sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:380px;text-align:center">
      <tr>
        <td>
          <h1 style="margin:0 0 24px;font-size:20px">${heading}</h1>
          <table role="presentation" align="center" width="248" cellpadding="0" cellspacing="14" style="background:#FFFFFF;border:1px solid #E6E3E8;border-radius:8px">
            <tr>
              <td align="center" height="168" style="background:#D4144A;border-radius:4px;color:#FFFFFF;font-size:40px;font-weight:800;letter-spacing:4px">${code}</td>
            </tr>
            <tr>
              <td align="center" height="32" style="font-size:18px;font-weight:800">Nanmai</td>
            </tr>
          </table>
          <p style="margin:24px 0 16px;font-size:16px;line-height:1.6">${instruction}</p>
          <p style="margin:0;color:#68646C;font-size:13px;line-height:1.6">${warning}</p>
        </td>
      </tr>
    </table>
  </body>
</html>`;
}

export function renderSignInEmail(code: string, locale: EmailLocale): EmailContent {
  const {heading, instruction, warning} = TRANSLATIONS[locale];
  const subject = `${heading}: ${code}`;
  return {subject, text: [subject, instruction, warning].join('\n\n'), html: renderHtml(code, locale)};
}
