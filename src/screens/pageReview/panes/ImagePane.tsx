import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { PageViewer, type PageViewerProps } from '../../../components/PageViewer';
import { Skeleton } from '../../../components/Skeleton';
import type { PageImageState } from '../../../hooks/usePageImage';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { createThemedStyles, radii, spacing, useTheme } from '../../../theme';
import { useImageFraction, usePaneArrangement } from './paneLayoutStore';

type MarkProps = Pick<
  PageViewerProps,
  'highlightedBoxes' | 'selectedBoxes' | 'revealedBoxes' | 'onPressPoint' | 'ref'
>;

interface ImagePaneProps extends MarkProps {
  pageImage: PageImageState;
  /** Off where the image does not share the screen with a text pane. */
  isEnlargeable?: boolean;
}

const getImageErrorMessage = (error: Error): string =>
  'code' in error && error.code === 'network_unavailable'
    ? getErrorMessage(error)
    : t('pageReview.imageFailed');

const EnlargeButton = memo(() => {
  const styles = useStyles();
  const { isEnlarged, toggleEnlarged } = useImageFraction();
  return (
    <IconButton
      icon={isEnlarged ? Minimize2 : Maximize2}
      iconSize={18}
      label={t(isEnlarged ? 'pageReview.shrinkImage' : 'pageReview.enlargeImage')}
      color="onImageOverlay"
      fill="imageOverlay"
      onPress={toggleEnlarged}
      style={styles.enlargeButton}
    />
  );
});

export const ImagePane = memo(
  ({ pageImage, isEnlargeable = true, ...markProps }: ImagePaneProps) => {
    const { colors } = useTheme();
    const styles = useStyles();
    const { image, extraction, isLoading, error, retry } = pageImage;
    const { isSideBySide } = usePaneArrangement();
    const textBoxes = useMemo(() => extraction?.words.flatMap(word => word.boxes), [extraction]);

    if (image) {
      return (
        <PageViewer
          key={`${extraction?.id} ${isSideBySide}`}
          image={image}
          accessibilityLabel={t('pageReview.imageLabel')}
          textBoxes={textBoxes}
          style={styles.fill}
          {...markProps}
        >
          {isEnlargeable && <EnlargeButton />}
        </PageViewer>
      );
    }
    if (isLoading) {
      return <Skeleton height="100%" radius={radii.card} />;
    }
    return (
      <View style={[styles.fill, styles.unavailable]}>
        <ImageOff size={24} color={colors.textSecondary} />
        <AppText variant="caption" color="textSecondary" align="center">
          {error ? getImageErrorMessage(error) : t('pageReview.imageMissing')}
        </AppText>
        {error && (
          <Button label={t('common.retry')} variant="secondary" size="compact" onPress={retry} />
        )}
      </View>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  fill: { flex: 1 },
  unavailable: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceSubtle,
  },
  enlargeButton: { position: 'absolute', right: 6, bottom: 6 },
}));
