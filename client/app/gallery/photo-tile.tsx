import type { GalleryPhoto } from '@roundbrush/core/records/types';
import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Image, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { usePhotoUri } from '@/hooks/gallery/use-photo-uri';
import { useFormat } from '@/hooks/use-format';
import { useStyles } from './gallery-styles';

interface Props {
  photo: GalleryPhoto;
  /** Left out unless photos are being selected. */
  selected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export const ELSEWHERE = 'Photo on another device';

export function PhotoTile({ photo, selected, ...taps }: Props) {
  const styles = useStyles();
  const format = useFormat();
  const uri = usePhotoUri(photo);
  const date = format.longDate(format.dateOf(photo.takenAt));
  const words = [uri === null ? ELSEWHERE : 'Photo', photo.caption, date];
  return (
    <Tappable
      {...taps}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={words.filter(Boolean).join(', ')}
      style={[styles.tile, selected && styles.chosen]}
    >
      {uri ? (
        // Android would otherwise decode each photo at its full size.
        <Image source={{ uri }} resizeMethod="resize" style={styles.image} />
      ) : null}
      {uri === null && (
        <>
          <Icon icon={Smartphone} />
          <Text
            variant="caption"
            center
            maxFontSizeMultiplier={1.2}
            style={styles.elsewhere}
          >
            {ELSEWHERE}
          </Text>
        </>
      )}
      {selected !== undefined && (
        <View style={[styles.tick, selected && styles.ticked]}>
          {selected && <Icon icon={Check} size={14} color="onAccent" />}
        </View>
      )}
    </Tappable>
  );
}
