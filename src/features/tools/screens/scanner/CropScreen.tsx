import { isEqual } from 'es-toolkit';
import Maximize from 'lucide-react-native/icons/maximize';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useState } from 'react';
import { detectCorners, editPage, type ScanPage } from '../..';
import { FULL_FRAME } from '../../../../engines/tool-messages';
import { useLeaveGuard } from '../../../../shell/leaving';
import type { ScreenProps } from '../../../../shell/routes';
import { BarButton, Button, Row, Screen } from '../../../../ui';
import { useTools } from '../useTools';
import { CornerEditor } from './CornerEditor';
import { usePage } from './usePage';

function CropForm({ page }: { page: ScanPage }) {
  const tools = useTools();
  const [corners, setCorners] = useState(page.corners);
  const leaveScreen = useLeaveGuard(!isEqual(corners, page.corners));

  return (
    <Screen
      title="Crop"
      scroll={false}
      footer={
        <>
          <Row>
            <BarButton
              label="Find edges"
              icon={ScanLine}
              onPress={() => detectCorners(tools, page).then(setCorners)}
            />
            <BarButton
              label="Whole picture"
              icon={Maximize}
              onPress={() => setCorners(FULL_FRAME)}
            />
          </Row>
          <Button
            label="Done"
            onPress={() => editPage(tools, page.id, () => ({ corners })).then(leaveScreen)}
          />
        </>
      }
    >
      <CornerEditor page={page} corners={corners} onChange={setCorners} />
    </Screen>
  );
}

export function CropScreen({ route, navigation }: ScreenProps<'ScanCrop'>) {
  const { page } = usePage(route.params.id);
  // On iOS, a horizontal drag would otherwise trigger the back gesture.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  return page ? <CropForm page={page} /> : <Screen title="Crop" />;
}
