import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStore } from 'zustand';
import {
  IDLE_TIMEOUT_MINUTES,
  MAX_WRONG_CODES,
  selectVisibleUploads,
  type EndReason,
  type TransferStore,
} from '..';
import { counted } from '../../../base/format';
import { useLive } from '../../../shell/live';
import { useRevealed } from '../../../shell/session';
import { Banner, Button, EmptyState, ListRow, Screen, Section } from '../../../ui';
import { findItems } from '../../vault';

const END_TITLES: Record<EndReason, string> = {
  stopped: 'Transfer stopped',
  locked: 'Transfer ended when the app locked',
  idle: `Transfer ended after ${IDLE_TIMEOUT_MINUTES} idle minutes`,
  wrongCodes: `Transfer ended after ${MAX_WRONG_CODES} wrong codes`,
  network: 'Transfer ended when the network changed',
  failed: 'Transfer could not start',
};

function SessionSummary({ endReason, store }: { endReason: EndReason; store: TransferStore }) {
  const state = useStore(store.state);
  const isRevealed = useRevealed();
  const { uploadCount } = selectVisibleUploads(state, isRevealed);
  const sentItems = useLive(findItems, [...state.downloadedIds], isRevealed);
  if (!sentItems) return null;
  const title = END_TITLES[endReason];
  if (endReason === 'failed') {
    const message = 'Check that this app may use the local network, and try again.';
    return <Banner kind="danger" title={title} message={message} />;
  }
  return (
    <Banner
      kind={endReason === 'stopped' ? 'info' : 'warning'}
      title={title}
      message={`${counted(uploadCount, 'file')} received, ${sentItems.length} sent. Its address and words no longer work.`}
    />
  );
}

interface StartViewProps {
  address: string | null | undefined;
  endReason: EndReason | null;
  store: TransferStore;
  onStart: () => void;
}

/** The Transfer screen while no server is running. */
export function StartView({ address, endReason, store, onStart }: StartViewProps) {
  return (
    <Screen title="Transfer" footer={address ? <Button label="Start" onPress={onStart} /> : null}>
      {endReason && <SessionSummary endReason={endReason} store={store} />}
      {address === null && (
        <EmptyState
          icon={WifiOff}
          tint="grey"
          title="Join a Wi-Fi network"
          message="This phone and the computer must be on the same network. It needs no internet."
        />
      )}
      {address ? (
        <>
          <EmptyState
            icon={ArrowLeftRight}
            tint="cyan"
            title="Files to and from a computer"
            message="All that the computer needs is its browser."
          />
          <Section>
            <ListRow
              icon={Wifi}
              title="Over your Wi-Fi"
              detail="Nothing goes through the internet."
            />
            <ListRow
              icon={KeyRound}
              title="Encrypted end to end"
              detail="Six words, new each time, make the key."
            />
            <ListRow
              icon={EyeOff}
              title="Only what you pick"
              detail="The computer cannot look around the vault."
            />
          </Section>
        </>
      ) : null}
    </Screen>
  );
}
