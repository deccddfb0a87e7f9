import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { PageViewer } from '../../../components/PageViewer';
import { t } from '../../../i18n';
import { useDevice } from '../../../services/device';
import type { DraftPhoto, ImportDraft } from '../../../services/upload';
import { radii, spacing } from '../../../theme';

const VIEWER_HEIGHT_FRACTION = 0.55;

interface PhotoSheetProps {
  draft: ImportDraft;
  photos: DraftPhoto[];
  photoId: string | null;
  onRemove: (photo: DraftPhoto) => void;
  onClose: () => void;
}

/** Shows a photo large enough to judge its sharpness, and reorders it without dragging. */
export const PhotoSheet = ({ draft, photos, photoId, onRemove, onClose }: PhotoSheetProps) => {
  const { files } = useDevice();
  const viewerHeight = useWindowDimensions().height * VIEWER_HEIGHT_FRACTION;
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const title = t('import.photos.pageOfCount', { position: index + 1, count: photos.length });

  return (
    <BottomSheet
      isVisible={photo !== undefined}
      title={title}
      onClose={onClose}
      actions={
        photo && (
          <>
            <IconButton
              icon={RotateCw}
              label={t('import.photos.rotate')}
              onPress={() => draft.rotatePhoto(photo)}
            />
            <IconButton icon={Trash} label={t('common.remove')} onPress={() => onRemove(photo)} />
          </>
        )
      }
      footer={
        photos.length > 1 && (
          <View style={styles.buttons}>
            <Button
              label={t('import.photos.moveEarlier')}
              icon={ArrowLeft}
              variant="secondary"
              disabled={index === 0}
              onPress={() => draft.movePhoto(index, index - 1)}
              style={styles.button}
            />
            <Button
              label={t('import.photos.moveLater')}
              icon={ArrowRight}
              variant="secondary"
              disabled={index === photos.length - 1}
              onPress={() => draft.movePhoto(index, index + 1)}
              style={styles.button}
            />
          </View>
        )
      }
    >
      <View style={[styles.viewer, { height: viewerHeight }]}>
        {photo?.isCompressed && (
          <PageViewer
            image={{
              ...photo.file,
              uri: files.getFileUri(photo.file.fileName),
              rotation: photo.rotation,
            }}
            accessibilityLabel={title}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  viewer: { overflow: 'hidden', borderRadius: radii.button },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
