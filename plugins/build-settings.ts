/** The environment variables of a phone build. docs/phone-builds.md lists them. */
import * as v from 'valibot';

/** Each variant has its own application id, so a test build cannot access a release's data. */
const APP_ID_SUFFIXES = { development: '.dev', 'self-test': '.selftest', release: '' };

const MODEL_VARIABLES = ['MODEL_URL', 'MODEL_SIZE', 'MODEL_SHA256'] as const;

const createPositiveIntegerSchema = (variableName: string) =>
  v.pipe(
    v.string(),
    v.regex(/^[1-9]\d*$/, `${variableName} must be a positive integer`),
    v.transform(Number),
  );

const EnvironmentSchema = v.pipe(
  v.object({
    APP_VARIANT: v.optional(
      v.picklist(
        ['development', 'self-test', 'release'],
        'APP_VARIANT must be development, self-test or release',
      ),
      'development',
    ),
    APP_ID: v.optional(v.string(), 'app.toolkit.mobile'),
    BUILD_NUMBER: v.optional(createPositiveIntegerSchema('BUILD_NUMBER'), '1'),
    MODEL_URL: v.optional(
      v.pipe(v.string(), v.regex(/^https:\/\/\S+$/, 'MODEL_URL must be an https URL')),
    ),
    MODEL_SIZE: v.optional(createPositiveIntegerSchema('MODEL_SIZE')),
    MODEL_SHA256: v.optional(
      v.pipe(
        v.string(),
        v.toLowerCase(),
        v.regex(/^[0-9a-f]{64}$/, 'MODEL_SHA256 must be 64 hexadecimal digits'),
      ),
    ),
  }),
  v.check(
    (variables) =>
      MODEL_VARIABLES.every((name) => variables[name] !== undefined) ||
      MODEL_VARIABLES.every((name) => variables[name] === undefined),
    'MODEL_URL, MODEL_SIZE and MODEL_SHA256 must be set together',
  ),
  v.check(
    (variables) => variables.APP_VARIANT !== 'release' || variables.MODEL_URL !== undefined,
    'APP_VARIANT=release requires MODEL_URL, MODEL_SIZE and MODEL_SHA256',
  ),
);

export function readBuildSettings(environment: Record<string, string | undefined>) {
  const variables = v.parse(EnvironmentSchema, { ...environment });
  const { MODEL_URL: url, MODEL_SIZE: size, MODEL_SHA256: sha256 } = variables;
  return {
    variant: variables.APP_VARIANT,
    appId: variables.APP_ID + APP_ID_SUFFIXES[variables.APP_VARIANT],
    buildNumber: variables.BUILD_NUMBER,
    model: url ? { url, size, sha256 } : undefined,
  };
}
