import type { GalleryPhoto } from '@roundbrush/core/records/types';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/layout';
import { Messages } from '@/components/messages';
import { Text } from '@/components/text';
import { usePhotoActions } from '@/hooks/gallery/use-photo-actions';
import { usePhotoUri } from '@/hooks/gallery/use-photo-uri';
import { useFormat } from '@/hooks/use-format';
import { ColorsContext, darkColors } from '@/theme';
import { CaptionSheet } from './caption-sheet';
import { ELSEWHERE } from './photo-tile';
import { styles } from './photo-viewer-styles';
import { ZoomableImage } from './zoomable-image';

interface Props {
  photos: GalleryPhoto[];
  photo: GalleryPhoto;
  /** Moves to another photo. With none, closes the viewer. */
  onShow: (photo?: GalleryPhoto) => void;
}

export function PhotoViewer({ photos, photo, onShow }: Props) {
  const format = useFormat();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const { share, discard, saveCaption } = usePhotoActions();
  const [editing, setEditing] = useState(false);
  const uri = usePhotoUri(photo);
  const index = photos.indexOf(photo);
  const close = () => onShow();
  const step = (by: number) => onShow(photos[index + by] ?? photo);
  const stopEditing = () => setEditing(false);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photo viewer"
      onRequestClose={close}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView
        style={[styles.viewer, { paddingTop, paddingBottom }]}
      >
        <ColorsContext value={darkColors}>
          <Row gap={4} style={styles.bar}>
            <IconButton icon={X} label="Close" onPress={close} />
            <Text variant="label" aria-live="polite" style={styles.fill}>
              {index + 1} of {photos.length}
            </Text>
            <IconButton
              icon={Pencil}
              label="Edit caption"
              onPress={() => setEditing(true)}
            />
            {uri !== null && (
              <IconButton
                icon={Share2}
                label="Share"
                onPress={() => share([photo])}
              />
            )}
            <IconButton
              icon={Trash2}
              label="Delete photo"
              onPress={() => discard([photo])}
            />
          </Row>
          <View style={styles.stage}>
            {uri ? (
              <ZoomableImage
                key={uri}
                uri={uri}
                label={photo.caption ?? 'Photo'}
                onSwipe={step}
              />
            ) : null}
            {uri === null && (
              <EmptyState
                icon={Smartphone}
                tone="neutral"
                title={ELSEWHERE}
                text="A photo stays on the device that took it. Open it there to see or share it."
              />
            )}
          </View>
          <Row style={styles.bar}>
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              disabled={index === 0}
              onPress={() => step(-1)}
            />
            <Column grow gap={2}>
              {photo.caption ? (
                <Text color="text" center numberOfLines={6}>
                  {photo.caption}
                </Text>
              ) : null}
              <Text variant="caption" center>
                {format.longDate(format.dateOf(photo.takenAt))}
              </Text>
            </Column>
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              disabled={index === photos.length - 1}
              onPress={() => step(1)}
            />
          </Row>
        </ColorsContext>
        <Messages rank="sheet" />
        {editing && (
          <CaptionSheet
            title="Edit caption"
            saved={photo.caption}
            onClose={stopEditing}
            actions={[
              {
                label: 'Save caption',
                save: (caption) =>
                  saveCaption(photo, caption).then(stopEditing),
              },
            ]}
          />
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}
