import type { GalleryPhoto } from '@roundbrush/core/records/types';
import { count } from '@roundbrush/core/text/format';
import { newestFirst } from '@roundbrush/core/visits/order';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useMemo, useState } from 'react';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Row } from '@/components/layout';
import { RecordList } from '@/components/record-list';
import { Text } from '@/components/text';
import { useCamera } from '@/hooks/gallery/use-camera';
import { usePhotoActions } from '@/hooks/gallery/use-photo-actions';
import { useRowsOf } from '@/hooks/use-records';
import { useStyles } from './gallery-styles';
import { NewPhotoSheet } from './new-photo-sheet';
import { PhotoTile } from './photo-tile';
import { useViewer } from './use-viewer';

function SelectionButtons({
  photos,
  onDeleted,
}: {
  photos: GalleryPhoto[];
  onDeleted: () => void;
}) {
  const { share, discard } = usePhotoActions();
  const disabled = photos.length === 0;
  return (
    <Row>
      <Button
        label="Delete"
        icon={Trash2}
        kind="secondary"
        color="danger"
        grow
        disabled={disabled}
        onPress={async () => (await discard(photos)) && onDeleted()}
      />
      <Button
        label="Share"
        icon={Share2}
        grow
        disabled={disabled}
        onPress={() => share(photos)}
      />
    </Row>
  );
}

export function GalleryTab({ clientId }: { clientId: string }) {
  const styles = useStyles();
  const camera = useCamera({ clientId });
  const rows = useRowsOf('gallery-photos', 'clientId', clientId);
  const photos = useMemo(() => newestFirst(rows, 'takenAt'), [rows]);
  const { open, viewer } = useViewer(photos);

  const [chosenIds, setChosenIds] = useState<string[]>();
  const selecting = chosenIds !== undefined && photos.length > 0;
  const chosen = photos.filter(({ id }) => chosenIds?.includes(id));
  const toggle = ({ id }: GalleryPhoto) =>
    setChosenIds((ids = []) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );

  const bar = (
    <Row spread style={styles.bar}>
      <Text variant="label" color="body" aria-live="polite">
        {selecting
          ? `${chosen.length} selected`
          : count(photos.length, 'photo')}
      </Text>
      <Button
        label={selecting ? 'Done' : 'Select'}
        kind="plain"
        small
        onPress={() => setChosenIds(selecting ? undefined : [])}
      />
    </Row>
  );

  return (
    <>
      <RecordList
        data={photos}
        numColumns={3}
        render={(photo) => (
          <PhotoTile
            photo={photo}
            selected={chosenIds?.includes(photo.id)}
            onPress={() => (selecting ? toggle(photo) : open(photo))}
            onLongPress={() => toggle(photo)}
          />
        )}
        header={photos.length > 0 && bar}
        empty={
          <EmptyState
            icon={Images}
            title="No photos yet"
            text="Photograph your work. Photos stay on this device until you share them."
          />
        }
        footer={
          selecting ? (
            <SelectionButtons
              photos={chosen}
              onDeleted={() => setChosenIds(undefined)}
            />
          ) : (
            <Button label="Add photo" icon={Camera} onPress={camera.take} />
          )
        }
      />
      <NewPhotoSheet camera={camera} />
      {viewer}
    </>
  );
}
