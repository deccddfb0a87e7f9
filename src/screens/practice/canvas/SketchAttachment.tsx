import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { Skeleton } from '../../../components/Skeleton';
import { Touchable } from '../../../components/Touchable';
import { useMediaUri } from '../../../hooks/queries/useMediaUri';
import type { Attempt, PracticeItem } from '../../../hooks/usePractice';
import { t } from '../../../i18n';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { getMediaPath } from '../../../services/media';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { useSourcePage } from '../parts/useSourcePage';

interface FigureProps {
  label: string;
  isEnlarged: boolean;
  onPress: () => void;
  children: ReactNode;
}

const Figure = ({ label, isEnlarged, onPress, children }: FigureProps) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isEnlarged}
      onPress={onPress}
      style={[styles.figure, isEnlarged && styles.enlargedFigure]}
    >
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.frame}>{children}</View>
    </Touchable>
  );
};

/** The learner's sketch beside its page. A tap on either stacks the two at full width. */
export const SketchAttachment = ({ item, attempt }: { item: PracticeItem; attempt: Attempt }) => {
  const styles = useStyles();
  const page = useSourcePage(item);
  const sketch = useMediaUri(attempt.drawingKey && getMediaPath(attempt.drawingKey));
  const pageUri = useMediaUri(page?.imageKey && getMediaPath(page.imageKey)).data;
  const [isEnlarged, setIsEnlarged] = useState(false);
  const figureProps = { isEnlarged, onPress: () => setIsEnlarged(!isEnlarged) };

  if (!attempt.drawingKey) {
    return null;
  }
  if (sketch.isError) {
    return (
      <Notice
        icon={ImageOff}
        message={t('inputs.drawing.loadFailed', { cause: getErrorMessage(sketch.error) })}
        action={{ label: t('common.retry'), onPress: () => sketch.refetch() }}
      />
    );
  }
  return (
    <View style={styles.figures}>
      <Figure label={t('inputs.drawing.sketch')} {...figureProps}>
        {sketch.data ? (
          <Image source={{ uri: sketch.data }} resizeMode="contain" style={styles.image} />
        ) : (
          <Skeleton height="100%" />
        )}
      </Figure>
      {page && pageUri && (
        <Figure label={t('practice.page', { label: page.displayLabel })} {...figureProps}>
          <Image
            source={{ uri: pageUri }}
            resizeMode="contain"
            style={[styles.image, { transform: [{ rotate: `${page.rotation}deg` }] }]}
          />
        </Figure>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs },
  enlargedFigure: { flexBasis: '100%' },
  frame: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.medium,
    backgroundColor: colors.paper,
  },
  image: { width: '100%', height: '100%' },
}));
