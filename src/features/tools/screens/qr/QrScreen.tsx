import { useState } from 'react';
import { useLeaveGuard } from '../../../../shell/leaving';
import { Tabs } from '../../../../ui';
import { GenerateTab } from './GenerateTab';
import { ScanTab } from './ScanTab';

const TABS = [
  { value: 'scan', label: 'Scan' },
  { value: 'generate', label: 'Generate' },
];

export function QrScreen() {
  const [tab, setTab] = useState('scan');
  const [text, setText] = useState('');
  const [savedText, setSavedText] = useState('');
  useLeaveGuard(text !== '' && text !== savedText);

  const tabs = <Tabs label="QR" options={TABS} value={tab} onChange={setTab} />;
  return tab === 'scan' ? (
    <ScanTab tabs={tabs} />
  ) : (
    <GenerateTab tabs={tabs} text={text} onChange={setText} onSaved={setSavedText} />
  );
}
