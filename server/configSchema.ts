import * as z from 'zod';

const MIN_AUTH_SECRET_LENGTH = 32;

const requiredSchema = z.string('is required');

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);

const variablesSchema = z.object({
  DATABASE_URL: requiredSchema.pipe(z.url({protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL'})),
  SMTP_URL: requiredSchema.pipe(z.url({protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL'})),
  MAIL_FROM: requiredSchema.includes('@', 'must contain an email address'),
  AUTH_SECRET: requiredSchema.min(MIN_AUTH_SECRET_LENGTH, `must have at least ${MIN_AUTH_SECRET_LENGTH} characters`),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxyAddressSchema))
    .optional(),
  CORS_ORIGIN: z
    .url({protocol: /^https?$/, error: 'must be an http:// or https:// origin'})
    .transform((url) => new URL(url).origin)
    .optional(),
});

/** `NAME=` in an env file sets an empty string, which counts as unset. */
function omitEmptyVariables(environment: Record<string, string | undefined>): unknown {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
}

export const configSchema = z.preprocess(omitEmptyVariables, variablesSchema);

export type Config = z.infer<typeof configSchema>;
