import { useId, type ReactElement } from 'react';
import { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { Box } from './prism';

interface GlowProps {
  box: Box;
  color: string;
  opacity: number;
}

/** An elliptical glow that fills `box`, inside an Svg. */
export function Glow({ box, color, opacity }: GlowProps): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id} cx="50%" cy="50%" r="50%">
          <Stop offset="0" stopColor={color} stopOpacity={opacity} />
          <Stop offset="0.45" stopColor={color} stopOpacity={opacity * 0.45} />
          <Stop offset="0.75" stopColor={color} stopOpacity={opacity * 0.12} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect {...box} fill={`url(#${id})`} />
    </>
  );
}
