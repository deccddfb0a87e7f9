import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { forwardRef } from 'react';
import Svg, { Path } from 'react-native-svg';

// Lucide's icons (ISC licence) that repeat in every row of a list, each redrawn as one path. The library mounts a
// native view per shape, and these have up to nine.

const createPathIcon = (...subpaths: string[]): LucideIcon => {
  const pathData = subpaths.join('');
  return forwardRef<Svg, LucideProps>(({ size = 24, color = 'black', ...svgProps }, ref) => (
    <Svg
      ref={ref}
      width={size}
      height={size}
      viewBox="0 0 24 24"
      aria-hidden
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...svgProps}
    >
      <Path d={pathData} />
    </Svg>
  ));
};

const createDotPath = (x: number, y: number) => `M${x - 1} ${y}a1 1 0 0 0 2 0a1 1 0 0 0-2 0`;

export const Ellipsis = createPathIcon(...[5, 12, 19].map(x => createDotPath(x, 12)));

export const GripVertical = createPathIcon(
  ...[5, 12, 19].map(y => createDotPath(9, y) + createDotPath(15, y)),
);

export const FileText = createPathIcon(
  'M6 22a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2h8a2.4 2.4 0 0 1 1.7.7l3.6 3.6A2.4 2.4 0 0 1 20 8v12a2 2 0 0 1-2 2z',
  'M14 2v5a1 1 0 0 0 1 1h5M10 9H8M16 13H8M16 17H8',
);

export const Keyboard = createPathIcon(
  'M4 4h16a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2z',
  'M6 8h.01M10 8h.01M14 8h.01M18 8h.01M8 12h.01M12 12h.01M16 12h.01M7 16h10',
);
