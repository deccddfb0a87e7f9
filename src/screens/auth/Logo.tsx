import Svg, { Path, Rect } from 'react-native-svg';

import { logoColors } from '../../theme';

export const Logo = () => (
  <Svg width={52} height={52} viewBox="0 0 52 52" aria-hidden>
    <Rect
      x={0.5}
      y={0.5}
      width={51}
      height={51}
      rx={15}
      fill={logoColors.tile}
      stroke={logoColors.outline}
    />
    <Path
      d="M17 10h12l10 10v18a4 4 0 0 1-4 4H17a4 4 0 0 1-4-4V14a4 4 0 0 1 4-4z"
      fill={logoColors.page}
    />
    <Path d="M29 10l10 10h-7a3 3 0 0 1-3-3z" fill={logoColors.mark} />
    <Rect x={16} y={24} width={20} height={6} rx={1.5} fill={logoColors.mark} />
    <Path
      d="M19 20h6M19 27h14M19 34h10"
      stroke={logoColors.tile}
      strokeWidth={2.2}
      strokeLinecap="round"
    />
  </Svg>
);
