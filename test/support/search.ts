import { reindex } from '../../src/storage/search';

/** Puts texts straight into the index, each under its key as its id. A null text is removed. */
export const indexTexts = (space, texts, kind = 'note') =>
  space.write((tx) =>
    reindex(
      tx,
      {
        kind,
        read: async (_, ids) =>
          ids
            .filter((id) => texts[id] !== null)
            .map((id) =>
              typeof texts[id] === 'string'
                ? { id, title: '', body: texts[id] }
                : { id, ...texts[id] },
            ),
      },
      Object.keys(texts),
    ),
  );
