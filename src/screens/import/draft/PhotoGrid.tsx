import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SectionHeader } from '../../../components/SectionHeader';
import { showToast } from '../../../components/Toast';
import { Touchable } from '../../../components/Touchable';
import { moveItem } from '../../../domain/library/moveItem';
import { t } from '../../../i18n';
import { IMPORT_LIMITS, type DraftPhoto, type ImportDraft } from '../../../services/upload';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { getCellOrigin } from '../gridLayout';
import { useGridLayout } from '../useGridLayout';
import { DraggableCell } from './DraggableCell';
import { PhotoSheet } from './PhotoSheet';
import { PhotoTile } from './PhotoTile';
import { SOURCE_ICONS } from './sourceIcons';

interface PhotoGridProps {
  draft: ImportDraft;
  photos: DraftPhoto[];
  source: 'camera' | 'photos';
  onAddMore: () => void;
}

export const PhotoGrid = ({ draft, photos, source, onAddMore }: PhotoGridProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const layout = useGridLayout();
  const [drag, setDrag] = useState<{ fromIndex: number; toIndex: number } | null>(null);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);

  // During a drag only positions change: reordering the views would cancel the gesture.
  const displayedPhotos = drag ? moveItem(photos, drag.fromIndex, drag.toIndex) : photos;
  const addCellOrigin = getCellOrigin(layout, photos.length);
  const AddIcon = SOURCE_ICONS[source];

  const removePhoto = (photo: DraftPhoto) => {
    setOpenPhotoId(null);
    draft.removePhoto(photo);
    showToast({
      message: t('import.photos.removed'),
      action: { label: t('common.undo'), onPress: () => draft.undoRemoval() },
    });
  };

  const dropPhoto = (fromIndex: number, toIndex: number | null) => {
    setDrag(null);
    draft.movePhoto(fromIndex, toIndex ?? fromIndex);
  };

  return (
    <View>
      <SectionHeader title={t('import.photos.count', { count: photos.length })}>
        <AppText variant="caption" color="textSecondary">
          {t('import.photos.hint', { count: photos.length, limit: IMPORT_LIMITS.maxImageCount })}
        </AppText>
      </SectionHeader>
      <View style={{ height: addCellOrigin.y + layout.cellHeight }}>
        {photos.map((photo, fromIndex) => (
          <DraggableCell
            key={photo.id}
            layout={layout}
            index={displayedPhotos.indexOf(photo)}
            cellCount={photos.length}
            onDragOver={toIndex => setDrag({ fromIndex, toIndex })}
            onDrop={toIndex => dropPhoto(fromIndex, toIndex)}
          >
            <PhotoTile
              photo={photo}
              position={displayedPhotos.indexOf(photo) + 1}
              onOpen={() => setOpenPhotoId(photo.id)}
              onRotate={() => draft.rotatePhoto(photo)}
              onRemove={() => removePhoto(photo)}
            />
          </DraggableCell>
        ))}
        <Touchable
          onPress={onAddMore}
          style={[
            styles.addCell,
            {
              left: addCellOrigin.x,
              top: addCellOrigin.y,
              width: layout.cellWidth,
              height: layout.cellHeight,
            },
          ]}
        >
          <AddIcon size={24} color={colors.textSecondary} />
          <AppText variant="label" color="textSecondary" align="center">
            {t(`import.sources.${source}.addMore`)}
          </AppText>
        </Touchable>
      </View>
      <PhotoSheet
        draft={draft}
        photos={photos}
        photoId={openPhotoId}
        onRemove={removePhoto}
        onClose={() => setOpenPhotoId(null)}
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  addCell: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radii.medium,
  },
}));
