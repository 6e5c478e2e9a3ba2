import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import {
  clearIntruders,
  collectIntruders,
  deleteIntruder,
  listIntruders,
  type IntruderEvent,
} from '../..';
import { sentenceFor } from '../../../../base/failure';
import { Thumbnail } from '../../../../shell/blobs';
import { useLiveList } from '../../../../shell/live';
import { useLoaded } from '../../../../shell/loading';
import { useDevice, useFormats } from '../../../../shell/phone';
import { useServices } from '../../../../shell/services';
import { useSpace } from '../../../../shell/session';
import {
  Banner,
  Button,
  EmptyState,
  IconBadge,
  IconButton,
  List,
  ListRow,
  radius,
  Screen,
  Sheet,
  useDialogs,
  useTheme,
} from '../../../../ui';

const THUMBNAIL_SIZE = 48;

const summary = ({ attempts, photoId }: IntruderEvent) =>
  `${attempts} wrong PINs${photoId ? '' : ' · No photo'}`;

function Photo({ blobId }: { blobId: string }) {
  const { color } = useTheme();
  const { Picture } = useDevice().views;
  const { blobs } = useSpace();
  const { value: bytes, error } = useLoaded(blobId, () => blobs.read(blobId));
  if (error) return <Banner kind="danger" message={sentenceFor(error)} />;
  return (
    <View style={[styles.photo, { backgroundColor: color.media }]}>
      {bytes && <Picture bytes={bytes} mime="image/jpeg" fit="contain" label="Intruder photo" />}
    </View>
  );
}

function EventRow({ event }: { event: IntruderEvent }) {
  const space = useSpace();
  const dialogs = useDialogs();
  const { confirmPin } = useServices();
  const { photoId } = event;
  const when = useFormats().instant(event.at);

  const show = (blobId: string) =>
    dialogs.open((close) => (
      <Sheet
        title={when}
        message={summary(event)}
        buttons={<Button grow kind="secondary" label="Close" onPress={() => close(null)} />}
      >
        <Photo blobId={blobId} />
      </Sheet>
    ));

  async function remove() {
    if (await confirmPin('To delete this event. This cannot be undone.'))
      await deleteIntruder(space, event.id);
  }

  const badge = (
    <IconBadge glyph={photoId ? ImageOff : CameraOff} tint="grey" size={THUMBNAIL_SIZE} />
  );
  return (
    <ListRow
      leading={
        <View style={styles.thumbnail}>
          {photoId ? <Thumbnail blobId={photoId} fallback={badge} /> : badge}
        </View>
      }
      title={when}
      detail={summary(event)}
      onPress={photoId ? () => show(photoId) : undefined}
      actions={
        <IconButton label={`Delete event of ${when}`} icon={Trash} tone="danger" onPress={remove} />
      }
    />
  );
}

export function IntruderLogScreen() {
  const device = useDevice();
  const space = useSpace();
  const { confirmPin } = useServices();
  const { items, loadMore } = useLiveList(listIntruders);

  // The same call at unlock may still be running, or may have failed without a message.
  const collection = useLoaded(space.id, () =>
    collectIntruders(device, space).then(() => true as const),
  );

  async function clear() {
    if (await confirmPin('To delete every event. This cannot be undone.'))
      await clearIntruders(space);
  }

  return (
    <Screen
      title="Intruder log"
      scroll={false}
      top={
        Boolean(collection.error) && (
          <Banner
            kind="danger"
            title="New events may be missing"
            message={sentenceFor(collection.error)}
          />
        )
      }
      footer={Boolean(items?.length) && <Button kind="danger" label="Delete all" onPress={clear} />}
    >
      <List
        items={items}
        onEndReached={loadMore}
        render={(event) => <EventRow event={event} />}
        empty={
          collection.value && (
            <EmptyState
              icon={ShieldCheck}
              title="No events"
              message="If someone enters three wrong PINs in a row, it shows here."
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  photo: { aspectRatio: 3 / 4, borderRadius: radius.lg, overflow: 'hidden' },
});
