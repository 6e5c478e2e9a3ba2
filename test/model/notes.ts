/** Fictional notes, keyed by title. */
export const NOTES = {
  'Interview with Nadia Haddad': `Nadia Haddad worked in the accounts office of the Port of Selm for eleven years, until she was dismissed in October.
She says that the dredging contract went to Brightwater Marine without a tender. The contract was worth 4.2 million euros. Brightwater is owned by the brother-in-law of the port's director, Viktor Lang.
She raised it twice with the audit committee and got no reply. Two weeks after her second letter she was dismissed.
She kept copies of the invoices and will hand them over, but does not want her name printed before her tribunal hearing on 14 April.`,
  'Meeting Omar':
    'Omar will meet me on Thursday at 7pm at Café Lisboa, behind the fish market. He is bringing the harbour pilot’s logbook.',
  Shopping: 'Lentils, olive oil, batteries for the recorder, birthday card for Mum.',
  Draft: `The documents shows that the contract was sign in March without no tender.
Mr Lang did not answered our questions.
We recieved 14 invoices from a former employe.`,
};

const STREETS = [
  'Mill Lane',
  'Quay Road',
  'Church Hill',
  'Station Square',
  'Weavers Row',
  'Park View',
  'Bridge End',
];
const COMPLAINTS = [
  'the cellars were still full of flood water and the pumps had not come',
  'the power was off and families were cooking on camping stoves',
  'the tap water was brown and everyone queued at one tanker',
  'the school was being used as a shelter for those who had lost their homes',
  'insurers were refusing claims because the flood wall had not been kept up',
];

/** Longer than the model's window. */
export const DIARY = [
  'The river Orle broke through the flood wall at Selm on 3 November, and I stayed to report on it.',
  ...Array.from(
    { length: 75 },
    (_, day) =>
      `Day ${day + 1}. I walked to ${STREETS[day % 7]} and spoke with the people who live there. They told me that ${COMPLAINTS[day % 5]}. The council did not return my calls.`,
  ),
  'In the end the mayor, Greta Holm, resigned, and the government ordered a public inquiry.',
].join('\n');
