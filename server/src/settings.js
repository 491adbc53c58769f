import {z} from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

function isSecureIssuer(issuer) {
  const {protocol, hostname} = new URL(issuer);
  return protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname);
}

const positiveInteger = z.coerce.number().int().positive();

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
  DATABASE_POOL_SIZE: positiveInteger.default(10),
  STATEMENT_TIMEOUT_MS: positiveInteger.default(15_000),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  OIDC_ISSUER: z
    .url({protocol: /^https?$/, abort: true})
    .refine(isSecureIssuer, 'an http: issuer must be on loopback'),
  OIDC_CLIENT_ID: z.string(),
  OIDC_CLIENT_SECRET: z.string().optional(),
  TOKEN_SECRET: z.string().min(32),
  DOCUMENT_DIRECTORY: z.string(),
  RATE_LIMIT_PER_MINUTE: positiveInteger.default(600),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

/**
 * Parses `environment` with `schema`, treating an empty value as unset.
 * Throws an error that names each missing or invalid setting.
 */
export function readSettings(schema, environment) {
  const values = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({path: [name], message}) =>
    name in values ? `${name} is invalid: ${message}` : `${name} is missing`,
  );
  throw new Error(problems.join('; '));
}
