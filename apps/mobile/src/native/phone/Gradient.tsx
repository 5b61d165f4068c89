import LinearGradient from 'react-native-linear-gradient';

import type { GradientProps } from '../device';

const LEFT = { x: 0, y: 0.5 };
const RIGHT = { x: 1, y: 0.5 };

export function Gradient({ colors, style }: GradientProps) {
  return <LinearGradient colors={colors} start={LEFT} end={RIGHT} style={style} />;
}
