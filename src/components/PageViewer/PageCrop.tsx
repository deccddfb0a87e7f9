import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Quadrilateral } from '../../domain/proofreading';
import { useFrameSize, useFrameStyles } from './frame';
import { Marks, RotatedImage } from './PageCanvas';
import {
  getCanvasBounds,
  getCanvasRectangle,
  getCanvasSize,
  type PageImage,
  type Size,
} from './pageGeometry';
import { centreBounds } from './viewport';

/** The height of the enlarged word, in points. */
const ENLARGED_LINE_HEIGHT = 26;

interface PageCropProps {
  image: PageImage;
  box: Quadrilateral;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

const getCropTransform = (box: Quadrilateral, image: PageImage, frame: Size) => {
  const { x, y, scale } = centreBounds(
    getCanvasBounds([box], image),
    ENLARGED_LINE_HEIGHT / Math.max(getCanvasRectangle(box, image).height, 1),
    getCanvasSize(image),
    frame,
  );
  return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
};

/** A fixed, enlarged view of one box of a page image, with what surrounds it. */
export const PageCrop = ({ image, box, accessibilityLabel, style }: PageCropProps) => {
  const styles = useFrameStyles();
  const { frame, onLayout } = useFrameSize();
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.frame, style]}
      onLayout={onLayout}
    >
      {frame && (
        <View style={[styles.canvas, getCanvasSize(image), getCropTransform(box, image, frame)]}>
          <RotatedImage image={image} />
          <Marks image={image} boxes={[box]} isOutlined />
        </View>
      )}
      <View style={styles.border} />
    </View>
  );
};
