import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { SECOND } from '../../../../base/calendar';
import { IconButton, Text, TOUCH_SIZE, Touchable, type Action } from '../../../../ui';
import { SKIP_MS } from './SeekBar';

interface PlaybackControlsProps {
  rate: number;
  onSkip: (offsetMs: number) => unknown;
  onCycleRate: Action;
}

export function PlaybackControls({ rate, onSkip, onCycleRate }: PlaybackControlsProps) {
  const skipLabel = `${SKIP_MS / SECOND} seconds`;
  return (
    <>
      <IconButton label={`Back ${skipLabel}`} icon={RotateCcw} onPress={() => onSkip(-SKIP_MS)} />
      <IconButton label={`Forward ${skipLabel}`} icon={RotateCw} onPress={() => onSkip(SKIP_MS)} />
      <Touchable aria-label={`Speed ${rate}×`} onPress={onCycleRate} style={styles.rateButton}>
        <Text variant="label" figures>
          {rate}×
        </Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  rateButton: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
