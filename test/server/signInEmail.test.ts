import {EMAIL, postJson} from './helpers/requests';
import {setUpTestServer} from './helpers/setUpTestServer';

const server = setUpTestServer();

test('sends one email from MAIL_FROM to the normalized address', async () => {
  await server.api.requestCode('　Ｆａｎ＠Example.COM ', 'en');

  expect(server.inbox.emails).toMatchObject([
    {envelopeRecipients: ['fan@example.com'], from: {value: [{name: 'Nanmai', address: 'no-reply@example.com'}]}},
  ]);
});

test.each([
  ['en', 'Your Nanmai sign-in code'],
  ['ja', 'Nanmaiのサインインコード'],
  [undefined, 'Your Nanmai sign-in code'],
])('writes the heading and the code into the subject, text and HTML for locale %s', async (locale, heading) => {
  await postJson(`${server.baseUrl}/auth/request`, {email: EMAIL, locale});

  const content = expect.stringMatching(new RegExp(`${heading}.*${server.inbox.getLatestCode(EMAIL)}`, 's'));
  expect(server.inbox.emails).toMatchObject([{subject: content, text: content, html: content}]);
});

test.each([
  ["o'hara+live@example.com", "o'hara+live@example.com"],
  ['mika..fan.@example.com', '"mika..fan."@example.com'],
])('addresses %s as %s in the envelope', async (email, expectedRecipient) => {
  await server.api.requestCode(email, 'en');

  expect(server.inbox.emails).toMatchObject([{envelopeRecipients: [expectedRecipient]}]);
});

test('returns 503 when the SMTP server rejects the email', async () => {
  server.inbox.isRejecting = true;

  const response = await postJson(`${server.baseUrl}/auth/request`, {email: EMAIL});

  expect(response.status).toBe(503);
});

test('keeps the previous code valid after a failed send', async () => {
  const code = await server.requestCode(EMAIL);
  await server.advanceTime(60);
  server.inbox.isRejecting = true;

  await expect(server.requestCode(EMAIL)).rejects.toMatchObject({reason: 'mailFailed'});

  await expect(server.api.verifyCode(EMAIL, code)).resolves.toHaveProperty('token');
});
