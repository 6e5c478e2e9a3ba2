import { omit } from 'es-toolkit';
import { expect, test } from 'vitest';
import { readBuildSettings } from './build-settings';

const MODEL = {
  MODEL_URL: 'https://models.example/a.gguf',
  MODEL_SIZE: '12',
  MODEL_SHA256: 'ab'.repeat(32),
};
const RELEASE = { APP_VARIANT: 'release', ...MODEL };

test('defaults to a development build with no model', () => {
  expect(readBuildSettings({})).toMatchObject({ variant: 'development', model: undefined });
});

test('gives development and release builds different application ids', () => {
  expect(readBuildSettings({}).appId).not.toBe(readBuildSettings(RELEASE).appId);
});

test('reads the URL, size and hash of the model', () => {
  expect(readBuildSettings(RELEASE).model).toEqual({
    url: MODEL.MODEL_URL,
    size: 12,
    sha256: MODEL.MODEL_SHA256,
  });
});

test('converts MODEL_SHA256 to lower case', () => {
  const { model } = readBuildSettings({ ...MODEL, MODEL_SHA256: 'AB'.repeat(32) });
  expect(model.sha256).toBe('ab'.repeat(32));
});

test.each(Object.keys(MODEL))('rejects model settings without %s', (name) => {
  expect(() => readBuildSettings(omit(MODEL, [name]))).toThrow('must be set together');
});

test('rejects a release with no model', () => {
  expect(() => readBuildSettings({ APP_VARIANT: 'release' })).toThrow('release requires MODEL_URL');
});

test.each([
  ['APP_VARIANT', 'production'],
  ['BUILD_NUMBER', '0'],
  ['MODEL_URL', 'http://models.example/a.gguf'],
  ['MODEL_SIZE', '1.2 GB'],
  ['MODEL_SHA256', 'abc'],
])('rejects %s=%s', (name, value) => {
  expect(() => readBuildSettings({ ...RELEASE, [name]: value })).toThrow(`${name} must be`);
});
