import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { noop } from 'es-toolkit';
import { readAll } from '../../../src/base/bytes';
import {
  createTextNote,
  exportNotes,
  importNotes,
  listClips,
  openDraft,
  readNoteText,
  recordClips,
} from '../../../src/features/notes';
import { createWavReader } from '../../../src/features/notes/clips/wav';
import { fromPlainText } from '../../../src/features/notes/plain-text';
import { search } from '../../../src/storage/search';
import { MARKER } from '../../support/disk';
import { assertStepState, computeDigest } from '../harness/invariants';
import { assertExportedFiles, throwFirstFailure } from './sample-files';

const NOTE_ID = '7b1f6c1e-0000-4000-8000-000000000001';

const NOTE_CONTENTS = [
  { title: `${MARKER} sample 1`, text: `${MARKER} short text` },
  { title: `${MARKER} sample 2`, text: `${MARKER} long text\n`.repeat(500).trimEnd() },
];

const SAMPLE_RATE = 16_000;
const BYTES_PER_SECOND = 2 * SAMPLE_RATE;
/** Two parts that are committed during the recording, and a remainder that stopping commits. */
const PCM_PARTS = [3, 3, 1].map((seconds, index) =>
  Buffer.alloc(seconds * BYTES_PER_SECOND, `${MARKER} ${index}`),
);

const noteSave = {
  name: 'note save',
  initialState: 'unlocked',
  isLongJob: true,
  async run({ ports, session }, { acknowledge }) {
    const draft = await openDraft(session, ports.lifecycle, NOTE_ID);
    draft.state.subscribe(({ status }, previous) => {
      if (status === 'saved' && previous.status === 'saving') acknowledge('saved');
    });
    try {
      for (const { title, text } of NOTE_CONTENTS) {
        draft.setTitle(title);
        draft.patchBody({ startIndex: 0, deleteCount: Infinity, blocks: fromPlainText(text) });
        await draft.save();
      }
    } finally {
      await draft.close().catch(noop);
    }
  },
  async verify({ space }, outcome) {
    assertStepState(await readNoteText(space, NOTE_ID), [null, ...NOTE_CONTENTS], outcome);
  },
};

const recording = {
  name: 'recording',
  initialState: 'unlocked',
  isLongJob: true,
  async run({ ports, session, space, runJob }, { acknowledge }) {
    const events = new EventEmitter();
    const microphone = {
      async startCapture(_sampleRate, onBuffer) {
        events.on('buffer', onBuffer).emit('started');
        return () => events.off('buffer', onBuffer);
      },
    };
    const unsubscribe = space.onWrite(() => {
      acknowledge('part saved');
      events.emit('saved');
    });

    const started = once(events, 'started');
    const finished = runJob(({ signal }) =>
      recordClips({ ...ports, microphone }, space, { noteId: NOTE_ID, signal, onProgress: noop }),
    ).finally(unsubscribe);
    await Promise.race([started, finished]);
    for (const pcm of PCM_PARTS) {
      events.emit('buffer', { pcm, sampleRate: SAMPLE_RATE });
      if (pcm !== PCM_PARTS.at(-1)) await Promise.race([once(events, 'saved'), finished]);
    }
    for (const job of session.jobs.running.getState()) job.cancel();
    await finished;
  },
  async verify({ space }, outcome) {
    const [clip] = await listClips(space, NOTE_ID);
    const pcm = clip
      ? (await readAll(createWavReader(space, clip))).subarray(-clip.size)
      : Buffer.alloc(0);
    const states = [0, 1, 2, 3].map((partCount) =>
      computeDigest(Buffer.concat(PCM_PARTS.slice(0, partCount))),
    );
    assertStepState(computeDigest(pcm), states, outcome);
  },
};

const noteImport = {
  name: 'note import',
  initialState: 'unlocked',
  isLongJob: true,
  async run({ session, pickFile, runJob }, { acknowledge }) {
    const files = NOTE_CONTENTS.map(({ title, text }) =>
      pickFile(`${title}.md`, Buffer.from(text)),
    );
    const report = await runJob((job) => importNotes(session, files, job));
    for (let count = 0; count < report.importedCount; count++) acknowledge('imported');
    throwFirstFailure(report.failures);
  },
  async verify({ space }, { acknowledged }) {
    const hits = await search(space.db, 'sample', { kind: 'note', limit: 100 });
    assert(hits.length >= acknowledged.length, 'An acknowledged note is missing');
    for (const { id, title } of hits) {
      const expected = NOTE_CONTENTS.find((content) => content.title === title);
      assert.deepEqual(await readNoteText(space, id), expected);
    }
  },
};

const noteExport = {
  name: 'note export',
  initialState: 'unlocked',
  isLongJob: true,
  prepare: ({ space }) => Promise.all(NOTE_CONTENTS.map((note) => createTextNote(space, note))),
  async run({ space, pickFolder, runJob }, { prepared: noteIds, acknowledge }) {
    const report = await runJob((job) => exportNotes(space, noteIds, pickFolder(), 'txt', job));
    throwFirstFailure(report.failures);
    if (report.exportedCount === noteIds.length) acknowledge('exported');
  },
  verify(app, outcome) {
    const entries = NOTE_CONTENTS.map(({ title, text }) => [`${title}.txt`, Buffer.from(text)]);
    assertExportedFiles(app, new Map(entries), outcome);
  },
};

export const noteScenarios = [noteSave, recording, noteImport, noteExport];
