import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Quadrilateral } from '../../domain/proofreading';
import { createThemedStyles } from '../../theme';
import { getCanvasRectangle, getCanvasSize, getImageSize, type PageImage } from './pageGeometry';

/** Space around a word inside its mark, in word heights. */
const MARK_PADDING = 0.12;

interface MarksProps {
  image: PageImage;
  boxes: readonly Quadrilateral[];
  isOutlined?: boolean;
}

export const Marks = memo(({ image, boxes, isOutlined }: MarksProps) => {
  const styles = useStyles();
  const marks = boxes.map((box, index) => {
    const { centre, angleRadians, ...size } = getCanvasRectangle(box, image);
    const width = size.width + 3 * MARK_PADDING * size.height;
    const height = size.height + 2 * MARK_PADDING * size.height;
    const geometry = {
      left: centre.x - width / 2,
      top: centre.y - height / 2,
      width,
      height,
      borderRadius: height / 5,
      outlineWidth: isOutlined ? Math.max(1, height / 12) : 0,
      transform: [{ rotate: `${angleRadians}rad` }],
    };
    return (
      <View
        key={index}
        testID={isOutlined ? 'selected-mark' : 'highlight-mark'}
        style={[styles.mark, geometry]}
      />
    );
  });
  return marks.length > 0 && <View style={styles.markLayer}>{marks}</View>;
});

/** The image in canvas coordinates, with its display rotation. */
export const RotatedImage = memo(({ image }: { image: PageImage }) => {
  const styles = useStyles();
  const canvas = getCanvasSize(image);
  const { width, height } = getImageSize(image);
  const geometry = {
    left: (canvas.width - width) / 2,
    top: (canvas.height - height) / 2,
    width,
    height,
    transform: [{ rotate: `${image.rotation}deg` }],
  };
  return (
    <View style={[styles.image, geometry]}>
      <Image
        source={{ uri: image.uri }}
        resizeMode="contain"
        resizeMethod="scale"
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  image: { position: 'absolute' },
  mark: {
    position: 'absolute',
    backgroundColor: colors.imageHighlight,
    outlineColor: colors.imageOutline,
    outlineStyle: 'solid',
  },
  // Keeps the ink dark. Each blended view costs an offscreen layer, so the marks share one.
  markLayer: { ...StyleSheet.absoluteFill, mixBlendMode: 'multiply' },
}));
