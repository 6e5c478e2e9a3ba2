import type { NoteColor } from '../../src/features/notes';

interface SampleNote {
  title: string;
  markdown: string;
  color?: NoteColor;
  pinned?: boolean;
}

/** Newest first. */
export const SAMPLE_NOTES: SampleNote[] = [
  {
    title: 'Harbour story',
    color: 'red',
    pinned: true,
    markdown: `The dredging contract went to the **highest** of three bids. The minutes give no reason.

## Still to confirm

- [x] Get the tender summary
- [x] Find a second source for the withdrawn bid
- [ ] Ask the harbour office for comment
- [ ] Legal read with Priya before Friday

## Best quote so far

> We were told that the scores would be published. That was in the spring.

Hannah wants *1,800 words* and a timeline.`,
  },
  {
    title: 'Questions for Dr Okafor',
    color: 'green',
    pinned: true,
    markdown: `Mum has felt dizzy twice this month, both times after standing up.

1. Could it be the higher dose of ramipril?
2. Is it better taken in the evening?
3. When is the next blood test due?

Bring the printed report and her glasses.`,
  },
  {
    title: 'Interview with the harbour pilot',
    color: 'blue',
    markdown: `We met at the café by the lifeboat station. She has guided ships into Eastmere for nineteen years, and agreed to be quoted but not named.

The channel was meant to be dredged to nine metres by last autumn. Her own soundings show less than eight near the east quay. Two cargo ships have had to wait for high tide since then, and one went to another port.

She reported the depth in writing three times. The first two letters got no answer. After the third, a manager told her that the survey was commercially confidential.

She does not think that anyone is in danger yet. Her worry is the winter, when storms move the sandbank and the margin disappears.

She will look for copies of the letters. Call again next week, after six.`,
  },
  {
    title: 'Shopping',
    color: 'yellow',
    markdown: `- [ ] Oat milk
- [ ] Red lentils
- [ ] Lemons
- [x] Coffee beans
- [x] Batteries for the recorder`,
  },
  {
    title: 'Lisbon in May',
    color: 'purple',
    markdown: `The flight leaves at 07:40 from gate 12. Inês has the keys to the flat.

- Tram to the castle before the crowds
- Sardines at the place under the bridge
- A day by the sea if it is warm`,
  },
  {
    title: 'Lentil soup',
    markdown: `Serves four, and freezes well.

1. Soften an onion and two carrots in olive oil.
2. Add cumin, 250 g of red lentils and a litre of stock.
3. Simmer for 20 minutes, then blend with the juice of a lemon.`,
  },
  {
    title: 'Council meeting',
    color: 'blue',
    markdown: `The library stays open on Sundays, by seven votes to four. The harbour item was moved to the closed session without notice.

Ask the clerk which rule allows that.`,
  },
  {
    title: 'Before crossing a border',
    color: 'red',
    markdown: `- [ ] Export a backup and leave it at home
- [ ] Tell Hannah the route and the arrival time
- [ ] Write Priya’s number on paper
- [ ] Switch the phone off before the queue`,
  },
  {
    title: 'Birthday ideas for Tom',
    color: 'yellow',
    markdown: 'A tide clock, a proper bread knife, or the sea chart that he keeps looking at.',
  },
  {
    title: 'Flat',
    markdown: `The stopcock is under the kitchen sink. The boiler was serviced in October, and its pressure should stay near 1.5 bar.`,
  },
  {
    title: 'Frases úteis',
    color: 'purple',
    markdown: `- **Com licença**: excuse me
- **A conta, por favor**: the bill, please
- **Onde fica a estação?**: where is the station?`,
  },
  {
    title: 'Pitches',
    color: 'green',
    markdown: `- Who owns the empty shops on the high street?
- A night with the last lighthouse engineer
- What carers do when the day centre closes`,
  },
];
