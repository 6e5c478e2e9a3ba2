import { driverFor } from '../../../dev/driver';
import { expect } from './test';

/** Starts a session from the Transfer screen, and returns a driver for its URL in a second page. */
export async function openComputerPage(app) {
  await app.tap('Start');
  const url = await app.text(/^https:/).innerText();
  const page = await app.page.context().newPage();
  await page.setViewportSize({ width: 1100, height: 720 });
  return { ...driverFor(page), response: await page.goto(url) };
}

/** Resolves to the pairing code that the phone then shows. */
export async function confirmFingerprint(app) {
  await app.tap('Fingerprint matches');
  const wordList = app.role('list', 'The six words');
  await expect(wordList).toBeVisible();
  return (await wordList.innerText()).match(/[a-z]+/g);
}

export async function submitCode(computer, text) {
  await computer.field('Enter the six words').fill(text);
  await computer.tap('Connect');
}

/** Drops `files`, an object of contents by name, on the computer's page. */
export async function dropFiles({ page }, files) {
  const dataTransfer = await page.evaluateHandle(() => new DataTransfer());
  for (const [name, content] of Object.entries(files)) {
    await dataTransfer.evaluate(
      ({ items }, file) => {
        const bytes = Uint8Array.from(atob(file.base64), (character) => character.charCodeAt(0));
        items.add(new File([bytes], file.name));
      },
      { name, base64: Buffer.from(content).toString('base64') },
    );
  }
  await page.dispatchEvent('#drop-zone', 'drop', { dataTransfer });
}

/** Runs in the preview. Wraps the sockets port, which sees TLS connections after decryption. */
function installSocketRecorder() {
  const { sockets } = window.phone.device;
  const { listen } = sockets;
  const recorder = { streams: {}, isStalling: false };
  const stalledIds = new Set();
  window.socketRecorder = recorder;

  function recordBytes(streamName, bytes) {
    recorder.streams[streamName] ??= '';
    recorder.streams[streamName] += new TextDecoder('latin1').decode(bytes);
  }

  const wrapEvents = (events) => ({
    ...events,
    opened(id, socket) {
      function write(bytes) {
        recordBytes(`sent ${id}`, bytes);
        return socket.write(bytes);
      }
      events.opened(id, { ...socket, write });
    },
    data(id, bytes) {
      recordBytes(`received ${id}`, bytes);
      // Only a request with a chunk arrives in segments this large.
      if (recorder.isStalling && bytes.length > 4000) stalledIds.add(id);
      if (!stalledIds.has(id)) events.data(id, bytes);
    },
  });
  sockets.listen = (options, events) =>
    listen(options, options.pkcs12 ? wrapEvents(events) : events);
}

export async function recordSockets({ page }) {
  await page.evaluate(installSocketRecorder);
  return {
    /** All HTTP traffic inside TLS, except the static page, which contains the whole word list. */
    async getTraffic() {
      const streams = await page.evaluate(() => Object.values(window.socketRecorder.streams));
      return streams.join('\n').replace(/<!doctype html>.*?<\/html>/gs, '');
    },
    setUploadsStalled: (isStalling) =>
      page.evaluate((value) => (window.socketRecorder.isStalling = value), isStalling),
  };
}

const HTTP_HEAD = /(?:(?:GET|POST) \/\w* HTTP\/1\.1|HTTP\/1\.1 \d{3} \w+)\r\n.*?\r\n\r\n/gs;
const SESSION_INFO = /\{"salt":"[0-9a-f]+","revision":\d+\}/g;

/**
 * The parts of `code` that occur in `traffic`. HTTP heads contain list words such as "cache", and
 * ciphertext spells short words by chance. So each pair of adjacent words is searched for everywhere,
 * and each word of five letters or more in the bodies.
 */
export function findCodeLeaks(traffic, code) {
  const wordPairs = code.slice(1).map((word, index) => `${code[index]}[^a-z]{0,3}${word}`);
  const bodies = traffic.replace(HTTP_HEAD, '').replace(SESSION_INFO, '');
  return [
    ...wordPairs.filter((pattern) => new RegExp(pattern, 'i').test(traffic)),
    ...code.filter((word) => word.length >= 5 && bodies.includes(word)),
  ];
}
