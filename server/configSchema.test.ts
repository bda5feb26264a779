import {configSchema} from './configSchema';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://nanmai:password@localhost:5432/nanmai',
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: 'Nanmai <no-reply@example.com>',
  AUTH_SECRET: 'a'.repeat(32),
};

test('defaults to loopback port 3000 without proxy trust or CORS', () => {
  const config = configSchema.parse({...REQUIRED_VARIABLES, PORT: '', CORS_ORIGIN: ''});

  expect(config).toEqual({...REQUIRED_VARIABLES, HOST: '127.0.0.1', PORT: 3000});
});

test.each(Object.keys(REQUIRED_VARIABLES))('requires %s', (name) => {
  const result = configSchema.safeParse({...REQUIRED_VARIABLES, [name]: undefined});

  expect(result.error.issues).toMatchObject([{path: [name], message: 'is required'}]);
});

test.each([
  ['DATABASE_URL', 'postgresql:///nanmai?host=/run/postgresql', 'postgresql:///nanmai?host=/run/postgresql'],
  ['PORT', '8080', 8080],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
  ['CORS_ORIGIN', 'http://localhost:8081/', 'http://localhost:8081'],
])('parses %s=%s', (name, value, expected) => {
  expect(configSchema.parse({...REQUIRED_VARIABLES, [name]: value})[name]).toEqual(expected);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/nanmai'],
  ['SMTP_URL', 'smtp.example.com:465'],
  ['MAIL_FROM', 'Nanmai'],
  ['AUTH_SECRET', 'secret'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'true'],
  ['CORS_ORIGIN', '*'],
])('refuses %s=%s', (name, value) => {
  const result = configSchema.safeParse({...REQUIRED_VARIABLES, [name]: value});

  expect(result.error.issues.map((issue) => issue.path[0])).toEqual([name]);
});
