import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createPlayer, type Player } from '../..';
import { sentenceFor } from '../../../../base/failure';
import { useDevice } from '../../../../shell/phone';
import { useBusy, useSession } from '../../../../shell/session';
import { useDialogs } from '../../../../ui';

/** Creates a player that unloads its clip when the screen loses focus or the app state changes. */
export function usePlayer(): Player {
  const { speaker, lifecycle } = useDevice();
  const session = useSession();
  const dialogs = useDialogs();
  const isFocused = useIsFocused();
  const [player] = useState(() =>
    createPlayer(speaker, session, (error) => dialogs.toast(sentenceFor(error))),
  );
  // The native player would resume on foregrounding, before the auto-lock check runs.
  useEffect(() => lifecycle.onChange(player.unloadClip), [lifecycle, player]);
  useEffect(() => (isFocused ? player.unloadClip : undefined), [isFocused, player]);
  useBusy(useStore(player.state, (state) => state.isPlaying));
  return player;
}
