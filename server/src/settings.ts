import * as z from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `an address like ${example}` });
const withoutEndSlash = (url: string) => url.replace(/\/+$/, '');

const environmentSchema = z
  .object({
    DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/vanclerk'),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: z.string('a sender like "Vanclerk <office@example.com>"').includes('@'),
    APP_SECRET: z.string('at least 32 random characters').min(32),
    PUBLIC_URL: address(/^https?$/, 'https://vanclerk.example.com').transform(withoutEndSlash),
    MEDIA_DIR: z.string('the folder for photos and documents').min(1),
    PORT: z.coerce.number('a port number').int().min(0).max(65_535).default(3000),
    HOST: z.string().default('0.0.0.0'),
    CARD_GATEWAY_URL: address(/^https?$/, 'https://pay.example.com')
      .transform(withoutEndSlash)
      .optional(),
    SIGN_UP: z.enum(['open', 'closed'], 'open or closed').default('open'),
    TRUST_PROXY: z.string().optional(),
    PROCESS_ROLE: z.enum(['all', 'api', 'worker'], 'all, api or worker').default('all'),
    LOG_LEVEL: z
      .enum(['silent', 'error', 'warn', 'info'], 'silent, error, warn or info')
      .default('info'),
  })
  .transform(environment => ({
    databaseUrl: environment.DATABASE_URL,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    appSecret: environment.APP_SECRET,
    publicUrl: environment.PUBLIC_URL,
    mediaDir: environment.MEDIA_DIR,
    port: environment.PORT,
    host: environment.HOST,
    cardGatewayUrl: environment.CARD_GATEWAY_URL,
    isSignUpOpen: environment.SIGN_UP === 'open',
    trustProxy: environment.TRUST_PROXY,
    servesApi: environment.PROCESS_ROLE !== 'worker',
    runsTasks: environment.PROCESS_ROLE !== 'api',
    logLevel: environment.LOG_LEVEL,
  }));

export type Settings = z.output<typeof environmentSchema>;

/** A reason not to start that the operator can mend. It is printed without a stack. */
export class SetupError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(given));
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, message }) => `Set ${path.join()} to ${message}.`,
    );
    throw new SetupError(lines.join('\n'));
  }
  return result.data;
}
