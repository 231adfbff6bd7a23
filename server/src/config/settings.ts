import { IANAZone } from 'luxon';
import { z } from 'zod';

const SettingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(10),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    SECRET_KEY: z.string().min(32),
    ROAD_DATA_DIRECTORY: z.string(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    SMTP_FROM: z.email(),
    SMS_GATEWAY_ADDRESS: z
      .string()
      .regex(/\{number\}.*@./, 'Expected a template such as 52{number}@sms.example.com'),
    SMS_SUBJECT: z.string().optional(),
    PRIVACY_NOTICE_URL: z.url({ protocol: /^https?$/ }),
    TIME_ZONE: z
      .string()
      .refine(IANAZone.isValidZone, 'Expected an IANA time zone')
      .default('America/Mexico_City'),
    ON_CALL_EMAIL: z.email().optional(),
    WATCHER_MAPBOX_TOKEN: z.string().startsWith('pk.').optional(),
    TURN_URL: z
      .string()
      .regex(/^turns?:/)
      .optional(),
    TURN_SECRET: z.string().min(16).optional(),
    METRICS_TOKEN: z.string().min(16).optional(),
    ACCOUNT_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
    ADDRESS_REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(12_000),
    RETENTION_DAYS: z.coerce.number().int().min(31).default(90),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((settings) => Boolean(settings.TURN_URL) === Boolean(settings.TURN_SECRET), {
    path: ['TURN_SECRET'],
    message: 'Set TURN_URL and TURN_SECRET together',
  });

export type Settings = z.infer<typeof SettingsSchema>;

/** Validates `environment`, treating an empty value as unset. The error names every bad setting. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const assignedEntries = Object.entries(environment).filter(([, value]) => value);
  const result = SettingsSchema.safeParse(Object.fromEntries(assignedEntries), {
    error: (issue) => (issue.input === undefined ? 'Missing' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid settings (see .env.example). ${problems.join('; ')}`);
}
