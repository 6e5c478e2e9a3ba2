/** The environment variables of a phone build. docs/phone-builds.md lists them. */
import * as v from 'valibot';

const DEFAULT_MODEL = {
  size: 1_280_835_840,
  sha256: 'aaf42c8b7c3cab2bf3d69c355048d4a0ee9973d48f16c731c0520ee914699223',
};

/** Each variant installs beside the others, so a test build never touches real data. */
const ID_ENDINGS = { development: '.dev', 'self-test': '.selftest', release: '' };

const count = (name: string) =>
  v.pipe(
    v.string(),
    v.regex(/^[1-9]\d*$/, `${name} must be a whole number above zero`),
    v.transform(Number),
  );

const Environment = v.pipe(
  v.object({
    APP_VARIANT: v.optional(
      v.picklist(
        ['development', 'self-test', 'release'],
        'APP_VARIANT must be development, self-test or release',
      ),
      'development',
    ),
    APP_ID: v.optional(v.string(), 'app.toolkit.mobile'),
    BUILD_NUMBER: v.optional(count('BUILD_NUMBER'), '1'),
    MODEL_URL: v.optional(
      v.pipe(v.string(), v.regex(/^https:\/\/\S+$/, 'MODEL_URL must be an https address')),
    ),
    MODEL_SIZE: v.optional(count('MODEL_SIZE')),
    MODEL_SHA256: v.optional(
      v.pipe(
        v.string(),
        v.toLowerCase(),
        v.regex(/^[0-9a-f]{64}$/, 'MODEL_SHA256 must be 64 hexadecimal digits'),
      ),
    ),
  }),
  v.check(
    (given) => (given.MODEL_SIZE === undefined) === (given.MODEL_SHA256 === undefined),
    'Set both MODEL_SIZE and MODEL_SHA256, or neither',
  ),
  v.check(
    (given) => given.APP_VARIANT !== 'release' || given.MODEL_URL !== undefined,
    'A release needs MODEL_URL',
  ),
);

export function readBuildSettings(environment: Record<string, string | undefined>) {
  const given = v.parse(Environment, { ...environment });
  return {
    variant: given.APP_VARIANT,
    appId: given.APP_ID + ID_ENDINGS[given.APP_VARIANT],
    buildNumber: given.BUILD_NUMBER,
    model: given.MODEL_URL && {
      url: given.MODEL_URL,
      size: given.MODEL_SIZE ?? DEFAULT_MODEL.size,
      sha256: given.MODEL_SHA256 ?? DEFAULT_MODEL.sha256,
    },
  };
}
