import express from 'express';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

/** A fault that the operator can mend. It is printed with no stack trace. */
export class OperatorError extends Error {}

const folder = z.string().transform((path) => resolve(path));

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` }).optional();

const port = 'must be a whole number from 0 to 65535';
const factor = 'must be a number from 0.1 to 100000';

function isProxySetting(value: string | number) {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
}

const isOrigin = (value: string) =>
  value === '*' || (URL.canParse(value) && new URL(value).origin === value);

const schema = z.object({
  PORT: z.coerce
    .number(port)
    .int(port)
    .min(0, port)
    .max(65535, port)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: folder.prefault('data'),
  WEB_DIR: folder.prefault(fileURLToPath(new URL('../web', import.meta.url))),
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be an address like postgres://user:password@host/database',
    )
    .optional(),
  TOKEN_SECRET: z
    .string()
    .min(32, 'must be at least 32 characters long')
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  TRUST_PROXY: z
    .string()
    .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
    .refine(
      isProxySetting,
      'must be the number of proxies in front of the server, or their addresses',
    )
    .default(0),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(/\s*,\s*/))
    .refine(
      (origins) => origins.every(isOrigin),
      'must be * or origins like https://app.example.com, separated by commas',
    )
    .default([]),
  RATE_LIMIT_FACTOR: z.coerce
    .number(factor)
    .min(0.1, factor)
    .max(100_000, factor)
    .default(1),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .default('info'),
  FALLBACK_MAP_DIR: folder.optional(),
  VALHALLA_URL: url(/^https?$/, 'http://localhost:8002'),
  PHOTON_URL: url(/^https?$/, 'http://localhost:2322'),
});

export type Settings = z.output<typeof schema>;

/** An empty variable counts as unset. Messages never repeat a value. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const parsed = schema.safeParse(Object.fromEntries(given));
  if (parsed.success) return parsed.data;
  throw new OperatorError(
    parsed.error.issues
      .map(({ path, message }) => `The setting ${String(path[0])} ${message}.`)
      .join('\n'),
  );
}
