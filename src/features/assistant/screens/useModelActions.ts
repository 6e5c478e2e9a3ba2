import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { formatSize } from '../../../base/format';
import { useDevice } from '../../../shell/phone';
import { definePick } from '../../../shell/picking';
import { useAttempt, useDialogs } from '../../../ui';
import type { NetworkChoice } from '../model/files';
import { useAssistant } from './useAssistant';

const ModelPick = definePick('model');

/** Creates the model at unlock, which resumes an interrupted download, and imports picked files. */
export function ModelResident() {
  const { model } = useAssistant();
  ModelPick.useReceive(async ([file]) => {
    if (file) await model.importFile(file);
  });
  return null;
}

export function useModelActions() {
  const { model } = useAssistant();
  const { pickers } = useDevice();
  const dialogs = useDialogs();
  const attempt = useAttempt();
  const sendPick = ModelPick.useSend();

  return {
    pickModelFile: () => sendPick(pickers.files({ multiple: false })),
    async startDownload() {
      const { bytesDone, bytesTotal } = model.state.getState();
      const networkChoice = await dialogs.choose<NetworkChoice>({
        title: `Download ${formatSize(Math.max(0, bytesTotal - bytesDone))}`,
        message: `It comes from ${model.offer?.host ?? ''}. That host and your network can see that this phone fetches it. Nothing else is sent.`,
        options: [
          {
            value: 'wifi',
            label: 'Wi-Fi only',
            detail: 'Waits whenever there is no Wi-Fi',
            icon: Wifi,
          },
          { value: 'any', label: 'Any network', detail: 'May use mobile data', icon: Signal },
        ],
      });
      if (networkChoice) attempt(() => model.download(networkChoice));
    },
    async deleteModel() {
      const isConfirmed = await dialogs.confirm({
        title: 'Delete the model?',
        message: `This frees ${formatSize(model.state.getState().bytesDone)}. The assistant will not work until you download or import a model again.`,
        action: 'Delete',
        destructive: true,
      });
      if (isConfirmed) await model.remove();
    },
  };
}
