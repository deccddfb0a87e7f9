import type { LucideIcon } from 'lucide-react-native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { PageThumbnail } from '../../../components/PageThumbnail';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { useDevice } from '../../../services/device';
import { IMPORT_LIMITS, type DraftPhoto } from '../../../services/upload';
import { createThemedStyles, radii, sizes, useTheme } from '../../../theme';
import { PAGE_ASPECT_RATIO } from '../useGridLayout';
import { DRAG_HOLD_MS } from './DraggableCell';

interface CornerButtonProps {
  icon: LucideIcon;
  label: string;
  position: ViewStyle;
  onPress: () => void;
}

const CornerButton = ({ icon: Icon, label, position, onPress }: CornerButtonProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.cornerButton, position]}>
      <View style={styles.buttonDisc}>
        <Icon size={16} color={colors.imageOutline} />
      </View>
    </Touchable>
  );
};

interface PhotoTileProps {
  photo: DraftPhoto;
  /** Counted from 1. */
  position: number;
  onOpen: () => void;
  onRotate: () => void;
  onRemove: () => void;
}

// A long-press handler keeps the release after a drag from counting as a press.
const ignoreLongPress = () => {};

export const PhotoTile = ({ photo, position, onOpen, onRotate, onRemove }: PhotoTileProps) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { files } = useDevice();

  return (
    <>
      <Touchable
        aria-label={t('import.photos.page', { position })}
        delayLongPress={DRAG_HOLD_MS}
        onLongPress={ignoreLongPress}
        onPress={onOpen}
      >
        <PageThumbnail
          uri={photo.isCompressed ? files.getFileUri(photo.file.fileName) : null}
          rotation={photo.rotation}
          aspectRatio={PAGE_ASPECT_RATIO}
          style={position > IMPORT_LIMITS.maxImageCount && styles.postponed}
        >
          {!photo.isCompressed && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.textSecondary}
              style={styles.spinner}
            />
          )}
        </PageThumbnail>
        <View style={styles.badge}>
          <AppText variant="badge" color="onImageOverlay">
            {position}
          </AppText>
        </View>
      </Touchable>
      <CornerButton
        icon={X}
        label={t('import.photos.removePage', { position })}
        position={styles.top}
        onPress={onRemove}
      />
      <CornerButton
        icon={RotateCw}
        label={t('import.photos.rotatePage', { position })}
        position={styles.bottom}
        onPress={onRotate}
      />
    </>
  );
};

const DISC_SIZE = 28;

const useStyles = createThemedStyles(colors => {
  const disc = {
    minWidth: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  } as const;
  return {
    postponed: { opacity: 0.4 },
    spinner: { ...StyleSheet.absoluteFill, backgroundColor: colors.surfaceSubtle },
    badge: {
      ...disc,
      position: 'absolute',
      left: 8,
      bottom: 8,
      backgroundColor: colors.imageOutline,
    },
    cornerButton: {
      position: 'absolute',
      right: 0,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    top: { top: 0 },
    bottom: { bottom: 0 },
    buttonDisc: {
      ...disc,
      backgroundColor: colors.onImageOverlay,
      boxShadow: `0 1px 4px ${colors.shadowStrong}`,
    },
  };
});
