import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const count = z.coerce.number().int().min(1);

const settingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe(
      'a PostgreSQL address such as postgres://user:password@localhost/machiakari (for the database of `npm run dev`, write dev:admin in place of admin)',
    ),
  DATABASE_POOL_SIZE: count.min(2).default(10).describe('a whole number, 2 or more'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000).describe('a port number'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/+$/, ''))
    .describe('the address at which people reach this server, such as https://machiakari.example'),
  APP_SECRET: z
    .string()
    .min(32)
    .describe('32 or more random characters, such as `openssl rand -hex 32` prints'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .describe('a mail server such as smtps://user:password@mail.example:465'),
  MAIL_FROM: z.string().includes('@').describe('a sender such as Machiakari <no-reply@machiakari.example>'),
  PHOTO_DIR: z
    .string()
    .default('var/photos')
    .transform((path) => resolve(path)),
  OPERATOR_NAME: z.string().describe('the name shown on the terms and privacy pages'),
  OPERATOR_CONTACT: z.string().describe('the e-mail or web address at which people reach the operator'),
  RATE_LIMIT_PER_MINUTE: count.default(1200).describe('a whole number, 1 or more'),
  SIGN_IN_LIMIT_PER_HOUR: count.default(60).describe('a whole number, 1 or more'),
  TRUSTED_PROXIES: z.string().optional(),
  MAP_STYLE_URL: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe('the address of a MapLibre style that you host'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
});

export type Settings = z.infer<typeof settingsSchema>;
type Environment = Record<string, string | undefined>;

/** The process's environment over the working folder's `.env`. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return process.env;
}

/** Checks only the named settings, so that a command asks for no more than it uses. */
export function pickSettings<Name extends keyof Settings>(
  environment: Environment,
  names: Name[],
): Pick<Settings, Name> {
  const problems: string[] = [];
  const entries = names.map((name) => {
    const schema = settingsSchema.shape[name];
    const value = environment[name]?.trim() || undefined;
    const result = schema.safeParse(value);
    if (!result.success)
      problems.push(`${name} is ${value ? 'not valid' : 'not set'}: it must be ${schema.description}.`);
    return [name, result.data];
  });
  if (problems.length > 0) throw new OperatorError(problems.join('\n'));
  return Object.fromEntries(entries) as Pick<Settings, Name>;
}

export function readSettings(environment: Environment): Settings {
  return pickSettings(environment, settingsSchema.keyof().options);
}
