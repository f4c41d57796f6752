import { Image } from 'react-native';
import type { Camera } from '@/hooks/gallery/use-camera';
import { CaptionSheet } from './caption-sheet';
import { useStyles } from './gallery-styles';

/** Asks for the caption of the photo that was just taken. */
export function NewPhotoSheet({ camera }: { camera: Camera }) {
  const styles = useStyles();
  const { shot, keep, take, close } = camera;
  if (!shot) return null;
  return (
    <CaptionSheet
      title="New photo"
      onClose={close}
      actions={[
        { label: 'Save photo', save: (caption) => keep(caption).then(close) },
        // The sheet stays, as iOS cannot open the camera over one that closes.
        {
          label: 'Save and take another',
          save: (caption) => keep(caption).then(take),
        },
      ]}
    >
      <Image
        source={{ uri: shot.uri }}
        resizeMode="contain"
        style={styles.preview}
      />
    </CaptionSheet>
  );
}
