import { useEffect, useImperativeHandle } from 'react';
import { BackHandler, View } from 'react-native';
import { cannedInference } from '../../../dev/stand-ins/node/canned-inference';
import { localModelSource } from '../../../dev/stand-ins/node/model-source';
import { createNodePhone } from '../../../dev/stand-ins/node/phone';
import { loadSample } from '../../contracts/fixtures';
import { START_TIME } from './constants';

const takePhoto = async () => loadSample('rotatedJpeg');

const EmptyView = ({ label }) => <View aria-label={label} />;

function Viewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePhoto, grabFrame: takePhoto }));
  useEffect(() => void onReady(), [onReady]);
  return <EmptyView label="Viewfinder" />;
}

/** React Navigation also subscribes to `BackHandler`, so listeners run in the order of a phone. */
function subscribeToBackButton(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
  return () => subscription.remove();
}

/** The Node stand-ins, with an empty view in place of each native view. */
export function createTestDevice(dataDirectory) {
  const { ports, setPermission } = createNodePhone(dataDirectory, {
    frozenAt: START_TIME,
    state: { timeZone: 'UTC' },
  });
  setPermission('camera', 'granted');
  return {
    ...ports,
    camera: { captureUnseen: takePhoto },
    inference: cannedInference,
    lifecycle: { ...ports.lifecycle, onBack: subscribeToBackButton },
    modelSource: localModelSource,
    pickers: { sweep: async () => {} },
    EditorView: EmptyView,
    views: {
      DateInput: EmptyView,
      Picture: EmptyView,
      Video: EmptyView,
      Viewfinder,
      WebPage: EmptyView,
    },
  };
}
