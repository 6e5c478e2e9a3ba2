import { useState } from 'react';
import { Tabs } from '../../../../ui';
import { useDraftText } from '../useDraftText';
import { GenerateTab } from './GenerateTab';
import { ScanTab } from './ScanTab';

const TABS = [
  { value: 'scan', label: 'Scan' },
  { value: 'generate', label: 'Generate' },
];

export function QrScreen() {
  const [savedText, setSavedText] = useState('');
  const { text, setText } = useDraftText((draftText) => draftText !== savedText);
  // The initial text is empty unless a draft is resumed.
  const [tab, setTab] = useState(text ? 'generate' : 'scan');

  const tabs = <Tabs label="QR" options={TABS} value={tab} onChange={setTab} />;
  return tab === 'scan' ? (
    <ScanTab tabs={tabs} />
  ) : (
    <GenerateTab tabs={tabs} text={text} onChange={setText} onSaved={setSavedText} />
  );
}
