import os from 'node:os';
import { languageSchema } from '@pocketcue/contract/fields.js';
import { z } from 'zod';
import { getModelDirectory } from './engines/models/modelFiles.js';

// One inference gains little from more threads; a larger host runs several jobs at once.
const MAX_DEFAULT_THREADS_PER_JOB = 8;

const countSchema = z.coerce.number().int().min(1);
const secondsSchema = z.coerce.number().min(0).max(86_400);
const urlSchema = z.url({ protocol: /^https?$/ });
const languageListSchema = z
  .string()
  .transform((list) => list.split(',').map((language) => language.trim()))
  .pipe(z.array(languageSchema));

const environmentSchema = z.object({
  DATABASE_URL: z.string('set it to a PostgreSQL URL such as postgres://localhost/pocketcue'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LISTEN_ADDRESS: z.string().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  METRICS_TOKEN: z.string().optional(),
  UPLOAD_DIRECTORY: z.string().default(os.tmpdir()),
  ENGINE_THREADS: countSchema.default(os.availableParallelism()),
  ENGINE_CONCURRENCY: countSchema.optional(),
  MAX_QUEUED_JOBS: countSchema.default(600),
  SHORT_JOB_TIMEOUT_SECONDS: secondsSchema.default(180),
  LONG_JOB_TIMEOUT_SECONDS: secondsSchema.default(3600),
  LEASE_SECONDS: secondsSchema.min(2).default(15),
  SHUTDOWN_TIMEOUT_SECONDS: secondsSchema.default(8),
  INSTALL_REQUESTS_PER_MINUTE: countSchema.default(3000),
  ADDRESS_REQUESTS_PER_MINUTE: countSchema.default(60_000),
  INSTALL_POSTS_PER_MINUTE: countSchema.default(300),
  ADDRESS_POSTS_PER_MINUTE: countSchema.default(3000),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: z.string().optional(),
  TRANSCRIPTION_URL: urlSchema.optional(),
  TRANSCRIPTION_MODEL: z.string().optional(),
  TRANSCRIPTION_API_KEY: z.string().optional(),
  TRANSCRIPTION_LANGUAGES: languageListSchema.optional(),
  REWRITING_URL: urlSchema.optional(),
  REWRITING_MODEL: z.string().optional(),
  REWRITING_API_KEY: z.string().optional(),
  REWRITING_LANGUAGES: languageListSchema.optional(),
});

const parseEnvironment = (environment) => {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    const [{ path, message }] = error.issues;
    throw new Error(`Invalid ${path[0]}: ${message}`);
  }
  return data;
};

const getRemoteServer = (settings, prefix) => {
  const [url, model, apiKey, languages] = ['URL', 'MODEL', 'API_KEY', 'LANGUAGES'].map(
    (suffix) => settings[`${prefix}_${suffix}`],
  );
  if (!url) return null;
  if (!model || !languages) {
    throw new Error(`${prefix}_URL requires ${prefix}_MODEL and ${prefix}_LANGUAGES`);
  }
  return { url, model, apiKey, languages };
};

const splitThreadBudget = ({ ENGINE_THREADS, ENGINE_CONCURRENCY }) => {
  const concurrency = Math.min(
    ENGINE_THREADS,
    ENGINE_CONCURRENCY ?? Math.ceil(ENGINE_THREADS / MAX_DEFAULT_THREADS_PER_JOB),
  );
  return { concurrency, threadCount: Math.floor(ENGINE_THREADS / concurrency) };
};

/** Parses the variables documented in .env.example. Throws a one-line error for an invalid one. */
export const readConfiguration = (environment) => {
  const settings = parseEnvironment(environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    port: settings.PORT,
    listenAddress: settings.LISTEN_ADDRESS,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    logLevel: settings.LOG_LEVEL,
    metricsToken: settings.METRICS_TOKEN,
    uploadDirectory: settings.UPLOAD_DIRECTORY,
    leaseSeconds: settings.LEASE_SECONDS,
    shutdownTimeoutMs: settings.SHUTDOWN_TIMEOUT_SECONDS * 1000,
    ratesPerMinute: {
      install: {
        requests: settings.INSTALL_REQUESTS_PER_MINUTE,
        posts: settings.INSTALL_POSTS_PER_MINUTE,
      },
      address: {
        requests: settings.ADDRESS_REQUESTS_PER_MINUTE,
        posts: settings.ADDRESS_POSTS_PER_MINUTE,
      },
    },
    engines: {
      ...splitThreadBudget(settings),
      modelDirectory: getModelDirectory(environment),
      maxQueuedJobs: settings.MAX_QUEUED_JOBS,
      timeoutsMs: {
        short: settings.SHORT_JOB_TIMEOUT_SECONDS * 1000,
        long: settings.LONG_JOB_TIMEOUT_SECONDS * 1000,
      },
      transcriptionServer: getRemoteServer(settings, 'TRANSCRIPTION'),
    },
    rewritingServer: getRemoteServer(settings, 'REWRITING'),
    googlePlayServiceAccountFile: settings.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
  };
};
