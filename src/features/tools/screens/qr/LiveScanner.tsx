import { delay } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { decodeCameraFrame } from '../..';
import { sentenceFor, wasStopped } from '../../../../base/failure';
import type { ViewfinderHandle } from '../../../../device/views';
import type { ScannedCode } from '../../../../engines/tool-messages';
import { LiveCamera } from '../../../../shell/camera';
import { Banner, Column, Text } from '../../../../ui';
import { useTools } from '../useTools';

const FRAME_INTERVAL_MS = 120;

export function LiveScanner({ onDecode }: { onDecode: (codes: ScannedCode[]) => void }) {
  const tools = useTools();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const reportCodes = useEffectEvent(onDecode);

  useEffect(() => {
    if (!isCameraReady || errorMessage) return;
    const controller = new AbortController();
    async function pollFrames() {
      let codes: ScannedCode[] = [];
      while (!controller.signal.aborted) {
        if (codes.length > 0) return reportCodes(codes);
        await delay(FRAME_INTERVAL_MS);
        // `grabFrame` rejects while the camera starts and while the app is in the background.
        const frame = await viewfinder.current?.grabFrame().catch(() => null);
        if (frame) codes = await decodeCameraFrame(tools, frame);
      }
    }
    pollFrames().catch((error: unknown) => {
      if (!wasStopped(error)) setErrorMessage(sentenceFor(error));
    });
    return () => controller.abort();
  }, [tools, isCameraReady, errorMessage]);

  if (errorMessage) {
    const retryCommand = { label: 'Try again', onPress: () => setErrorMessage(null) };
    return (
      <Column padding="lg">
        <Banner kind="danger" message={errorMessage} action={retryCommand} />
      </Column>
    );
  }
  return (
    <LiveCamera ref={viewfinder} facing="back" onReady={() => setIsCameraReady(true)}>
      <Column padding="md">
        <Text variant="small" tone="muted" centered>
          Point the camera at a code. Nothing opens by itself.
        </Text>
      </Column>
    </LiveCamera>
  );
}
