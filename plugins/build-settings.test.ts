import { expect, test } from 'vitest';
import { readBuildSettings } from './build-settings';

const RELEASE = { APP_VARIANT: 'release', MODEL_URL: 'https://models.example/a.gguf' };

test('with no settings, the build is one for development that installs beside a release', () => {
  const development = readBuildSettings({});
  expect(development).toMatchObject({ variant: 'development', model: undefined });
  expect(development.appId).not.toBe(readBuildSettings(RELEASE).appId);
});

test('an address alone means the default model', () => {
  expect(readBuildSettings(RELEASE).model).toMatchObject({ size: 1_280_835_840 });
});

test('another model comes with its size and its hash, in either case', () => {
  const { model } = readBuildSettings({
    ...RELEASE,
    MODEL_SIZE: '12',
    MODEL_SHA256: 'AB'.repeat(32),
  });
  expect(model).toEqual({ url: RELEASE.MODEL_URL, size: 12, sha256: 'ab'.repeat(32) });
});

test.each([
  [{ APP_VARIANT: 'release' }, 'A release needs MODEL_URL'],
  [{ APP_VARIANT: 'production' }, 'APP_VARIANT must be'],
  [{ MODEL_URL: 'http://models.example/a.gguf' }, 'https'],
  [{ ...RELEASE, MODEL_SIZE: '12' }, 'or neither'],
  [{ ...RELEASE, MODEL_SIZE: '1.2 GB', MODEL_SHA256: 'a'.repeat(64) }, 'whole number'],
  [{ ...RELEASE, MODEL_SIZE: '12', MODEL_SHA256: 'abc' }, '64 hexadecimal'],
])('%o is refused', (environment, message) => {
  expect(() => readBuildSettings(environment)).toThrow(message);
});
