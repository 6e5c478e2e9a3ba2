import { randomBytes } from 'node:crypto';
import { readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import {
  createPlayer,
  exportNotes,
  getDurationMs,
  listClips,
  listNotes,
  noteTrash,
  recordClips,
} from '..';
import { pickedFolder } from '../../../../dev/stand-ins/node/picks';
import { filesHolding, filesUnder, MARKER } from '../../../../test/support/disk';
import { ALL, PIN, quietJob, tempFolder, unlockedPhone } from '../../../../test/support/phone';
import { createWavReader } from './wav';

const BUFFER_BYTES = 3200;
const WAV_HEADER_BYTES = 44;

const listDurations = async (space, noteId) => (await listClips(space, noteId)).map(getDurationMs);
const listBlobPaths = (phone) =>
  filesUnder(phone.dataFolder).filter((path) => path.includes('blobs'));

function createFakeMicrophone() {
  let listener = null;
  const emittedBuffers = [];
  return {
    emittedBuffers,
    isCapturing: () => listener !== null,
    startCapture: vi.fn(async (sampleRate, onBuffer) => {
      listener = (pcm) => onBuffer({ pcm, sampleRate });
      return () => {
        listener = null;
      };
    }),
    emitAudio(durationMs, createBuffer = () => randomBytes(BUFFER_BYTES)) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
        const pcm = new Uint8Array(createBuffer());
        emittedBuffers.push(pcm);
        listener(pcm);
      }
    },
  };
}

async function startRecording() {
  const { phone, session, space } = await unlockedPhone();
  const microphone = createFakeMicrophone();
  const noteId = space.newId();
  const onProgress = vi.fn();
  const result = session.jobs.run(null, ({ signal }) =>
    recordClips({ ...phone.ports, microphone }, space, { noteId, signal, onProgress }),
  );
  await vi.waitUntil(microphone.isCapturing, { interval: 1 });

  async function stopRecording() {
    session.jobs.running.getState()[0].cancel();
    await result;
  }
  return { phone, session, space, microphone, noteId, onProgress, result, stopRecording };
}

async function createClip(durationMs) {
  const recording = await startRecording();
  recording.microphone.emitAudio(durationMs);
  await recording.stopRecording();
  const [clip] = await listClips(recording.space, recording.noteId);
  return { ...recording, clip, pcm: Buffer.concat(recording.microphone.emittedBuffers) };
}

function advancePastStallTimeout(phone) {
  for (let tick = 0; tick < 5; tick++) phone.advance(1000);
}

describe('recordClips', () => {
  test('commits a part every three seconds', async () => {
    const { space, microphone, noteId } = await startRecording();
    microphone.emitAudio(7000);
    await expect.poll(() => listDurations(space, noteId)).toEqual([6000]);
  });

  test('writes no plaintext audio to disk', async () => {
    const { phone, microphone, stopRecording } = await startRecording();
    microphone.emitAudio(1000, () => Buffer.alloc(BUFFER_BYTES, MARKER));
    await stopRecording();
    expect(listBlobPaths(phone)).toHaveLength(1);
    expect(filesHolding(phone.dataFolder)).toEqual([]);
  });

  test('creates the note if it does not exist', async () => {
    const { space } = await createClip(100);
    expect(await listNotes(space, ALL)).toMatchObject([{ title: 'Voice note', clipCount: 1 }]);
  });

  test('reports level 0 for silence and 1 for full scale', async () => {
    const { microphone, onProgress } = await startRecording();
    microphone.emitAudio(100, () => Buffer.alloc(BUFFER_BYTES));
    microphone.emitAudio(100, () => Buffer.alloc(BUFFER_BYTES, 0x7f));
    expect(onProgress.mock.calls.flat()).toEqual([
      { level: 0, durationMs: 100 },
      { level: expect.closeTo(1), durationMs: 200 },
    ]);
  });

  test('stops and saves all audio on lock', async () => {
    const { phone, session, microphone, noteId } = await startRecording();
    microphone.emitAudio(7000);
    await session.close();
    expect(microphone.isCapturing()).toBe(false);

    const nextSession = await phone.unlock(PIN);
    expect(await listDurations(nextSession.space, noteId)).toEqual([7000]);
    await nextSession.close();
  });

  test('stops and saves all audio when the app moves to the background', async () => {
    const { phone, space, microphone, noteId, result } = await startRecording();
    microphone.emitAudio(1000);
    phone.setAppState('background');
    await expect(result).rejects.toMatchObject({ code: 'appInBackground' });
    expect(microphone.isCapturing()).toBe(false);
    expect(await listDurations(space, noteId)).toEqual([1000]);
  });

  test('continues in a new clip after the capture stalls', async () => {
    const { phone, space, microphone, noteId, stopRecording } = await startRecording();
    microphone.emitAudio(1000);
    advancePastStallTimeout(phone);
    await expect.poll(() => microphone.startCapture).toHaveBeenCalledTimes(2);
    microphone.emitAudio(2000);
    await stopRecording();
    expect(await listDurations(space, noteId)).toEqual([1000, 2000]);
  });

  test('saves the audio and rejects if a stalled capture cannot restart', async () => {
    const { phone, space, microphone, noteId, result } = await startRecording();
    microphone.emitAudio(1000);
    microphone.startCapture.mockRejectedValueOnce(new Error('The audio session is busy'));
    advancePastStallTimeout(phone);
    await expect(result).rejects.toMatchObject({ code: 'captureInterrupted' });
    expect(await listDurations(space, noteId)).toEqual([1000]);
  });

  test('keeps the committed parts and rejects when the disk is full', async () => {
    const { phone, space, microphone, noteId, result } = await startRecording();
    microphone.emitAudio(3000);
    await expect.poll(() => listDurations(space, noteId)).toEqual([3000]);
    vi.spyOn(phone.ports.files, 'freeBytes').mockResolvedValueOnce(0);
    microphone.emitAudio(7000);
    await expect(result).rejects.toMatchObject({ code: 'diskFull' });
    expect(await listDurations(space, noteId)).toEqual([3000]);
  });
});

describe('a recorded clip', () => {
  test('is exported as a WAV file with the recorded samples', async () => {
    const { space, noteId, pcm } = await createClip(40_000);
    const outputDirectory = tempFolder();
    await exportNotes(space, [noteId], pickedFolder(outputDirectory), 'md', quietJob());
    const wav = readFileSync(join(outputDirectory, 'Voice note - clip 1.wav'));
    const header = { sampleRate: wav.readUInt32LE(24), dataSize: wav.readUInt32LE(40) };
    expect(header).toEqual({ sampleRate: 16_000, dataSize: pcm.length });
    expect(wav.subarray(WAV_HEADER_BYTES).equals(pcm)).toBe(true);
  });

  test('is readable by range across header and part boundaries', async () => {
    const { space, clip, pcm } = await createClip(10_000);
    const reader = createWavReader(space, clip);
    const wav = Buffer.concat([await reader.read(0, WAV_HEADER_BYTES), pcm]);
    for (const offset of [0, 43, 44, 96_043, 96_044, wav.length - 1, wav.length]) {
      for (const length of [2, 200_000]) {
        const expected = wav.subarray(offset, offset + length);
        const actual = await reader.read(offset, length);
        expect(expected.equals(actual), `offset ${offset}, length ${length}`).toBe(true);
      }
    }
  });

  test('is removed from disk when its note is deleted', async () => {
    const { phone, space, noteId } = await createClip(4000);
    await space.write((tx) => noteTrash.deleteForever(tx, [noteId]));
    expect(listBlobPaths(phone)).toEqual([]);
  });
});

describe('createPlayer', () => {
  /** The fake speaker downloads the whole URL when it opens it. */
  function createTestPlayer(session) {
    const playback = { play: vi.fn(), seek: vi.fn(), setRate: vi.fn(), close: vi.fn() };
    const openPlayback = vi.fn(async (url) => {
      await (await fetch(url)).arrayBuffer();
      return playback;
    });
    const onError = vi.fn();
    return {
      player: createPlayer({ openPlayback }, session, onError),
      playback,
      openPlayback,
      onError,
    };
  }

  test('starts at a position that was set before the clip was loaded', async () => {
    const { session, clip } = await createClip(1000);
    const { player, playback } = createTestPlayer(session);
    await player.seek(clip, 400);
    player.play(clip);
    await expect.poll(() => playback.play).toHaveBeenCalled();
    expect(playback.seek).toHaveBeenCalledWith(400);
  });

  test('releases the native player and the URL on stop', async () => {
    const { session, clip } = await createClip(1000);
    const { player, playback, openPlayback } = createTestPlayer(session);
    player.play(clip);
    await expect.poll(() => playback.play).toHaveBeenCalled();
    player.stop();
    const [url] = openPlayback.mock.lastCall;
    expect(playback.close).toHaveBeenCalledOnce();
    expect((await fetch(url)).status).toBe(404);
  });

  test('reports a truncated part as damaged', async () => {
    const { phone, session, clip } = await createClip(1000);
    const { player, onError } = createTestPlayer(session);
    truncateSync(listBlobPaths(phone)[0], 100);
    player.play(clip);
    await expect.poll(() => onError.mock.lastCall).toMatchObject([{ code: 'damaged' }]);
  });
});
