import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BadRequest, createRequestParser } from './request-parser';

const LIMITS = { headerBytes: 512, bodyBytes: 256 };
const FUZZ_OPTIONS = { seed: 11, numRuns: 1000 };

/** Feeds `input` in segments that cycle through `segmentSizes`. Returns the requests or the status. */
function parseInput(input, segmentSizes = [Infinity], limits = LIMITS) {
  const parseRequests = createRequestParser(limits);
  const bytes = new Uint8Array(Buffer.from(input));
  const requests = [];
  try {
    for (let offset = 0, index = 0; offset < bytes.length; index++) {
      const end = offset + segmentSizes[index % segmentSizes.length];
      requests.push(...parseRequests(bytes.subarray(offset, end)));
      offset = end;
    }
    return { requests };
  } catch (error) {
    if (error instanceof BadRequest) return { status: error.status };
    throw error;
  }
}

function serializeRequests(requests) {
  const buffers = requests.flatMap(({ method, path, headerValue, body }) => {
    const headers = `X-Test: ${headerValue}\r\nContent-Length: ${body.length}`;
    return [Buffer.from(`${method} ${path}?q HTTP/1.1\r\n${headers}\r\n\r\n`), body];
  });
  return Buffer.concat(buffers);
}

function applyMutations([requests, mutations]) {
  const bytes = [...serializeRequests(requests)];
  for (const { offset, deleteCount, insertion } of mutations)
    bytes.splice(offset % bytes.length, deleteCount, ...Buffer.from(insertion));
  return bytes;
}

const requestArbitrary = fc.record({
  method: fc.constantFrom('GET', 'POST', 'PUT'),
  path: fc.stringMatching(/^\/[\w./%-]{0,30}$/),
  headerValue: fc.stringMatching(/^[!-~]{0,30}$/),
  body: fc.oneof(
    fc.uint8Array({ maxLength: LIMITS.bodyBytes }),
    fc.constant(new TextEncoder().encode('GET / HTTP/1.1\r\n\r\n')),
  ),
});
const requestsArbitrary = fc.array(requestArbitrary, { minLength: 1, maxLength: 3 });
const segmentSizesArbitrary = fc.array(fc.integer({ min: 1, max: 90 }), { minLength: 1 });

const mutationArbitrary = fc.record({
  offset: fc.nat(),
  deleteCount: fc.nat(3),
  insertion: fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.constantFrom(...'\n\r\0: -', '\r\n', '999', 'a'.repeat(600), 'Content-Length: 3\r\n'),
  ),
});
const mutatedInputArbitrary = fc
  .tuple(requestsArbitrary, fc.array(mutationArbitrary, { minLength: 1, maxLength: 4 }))
  .map(applyMutations);

test('valid requests round-trip under any segmentation', () => {
  const property = fc.property(requestsArbitrary, segmentSizesArbitrary, (expected, sizes) => {
    const { requests } = parseInput(serializeRequests(expected), sizes);
    expect(
      requests.map(({ headers, ...fields }) => ({ ...fields, headerValue: headers.get('x-test') })),
    ).toEqual(expected);
  });
  fc.assert(property, { ...FUZZ_OPTIONS, numRuns: 400 });
});

test('mutated input has the same result under any segmentation', () => {
  const property = fc.property(mutatedInputArbitrary, segmentSizesArbitrary, (input, sizes) => {
    expect(parseInput(input, sizes)).toEqual(parseInput(input));
  });
  fc.assert(property, FUZZ_OPTIONS);
});

test('mutated input never yields an oversized body, or a control character in the head', () => {
  const property = fc.property(mutatedInputArbitrary, (input) => {
    for (const { path, headers, body } of parseInput(input).requests ?? []) {
      expect(body.length).toBeLessThanOrEqual(LIMITS.bodyBytes);
      expect([path, ...headers].join()).not.toMatch(/[\0\r\n]/);
    }
  });
  fc.assert(property, FUZZ_OPTIONS);
});

test.each([
  [400, 'GET http://example.org/ HTTP/1.1'],
  [400, 'GET / HTTP/2.0'],
  [400, 'GET / HTTP/1.1\r\nA: b\r\n folded'],
  [400, 'GET / HTTP/1.1\r\nA: b\nContent-Length: 1'],
  [400, 'PUT / HTTP/1.1\r\nContent-Length : 1'],
  [400, 'PUT / HTTP/1.1\r\nContent-Length: 1\r\nContent-Length: 2'],
  [400, 'PUT / HTTP/1.1\r\nContent-Length: -1'],
  [411, 'PUT / HTTP/1.1\r\nTransfer-Encoding: chunked'],
  [413, 'PUT / HTTP/1.1\r\nContent-Length: 257'],
  [413, 'PUT / HTTP/1.1\r\nContent-Length: 99999999999999999999999'],
])('status %i for the head %j', (status, head) => {
  expect(parseInput(`${head}\r\n\r\n`)).toEqual({ status });
});

test('an unterminated head is rejected when it reaches headerBytes', () => {
  expect(parseInput('GET /'.padEnd(LIMITS.headerBytes - 1, 'a'), [1])).toEqual({ requests: [] });
  expect(parseInput('GET /'.padEnd(LIMITS.headerBytes, 'a'), [1])).toEqual({ status: 431 });
});

test('a body that exceeds the preallocated buffer is parsed intact', () => {
  const body = randomBytes(9_000_001);
  const input = serializeRequests([{ method: 'PUT', path: '/', headerValue: '', body }]);
  const { requests } = parseInput(input, [70_000], { ...LIMITS, bodyBytes: body.length });

  expect(body.equals(requests[0].body)).toBe(true);
});
