import { memo, type ReactNode, useId } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Svg, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

const STOP_OPACITIES = [1, 0.8, 0.45, 0.16, 0.04, 0];

interface GlowProps {
  color: string;
  /** The visible part of a 100 by 100 glow. Android allocates a bitmap for the whole view, even if it is clipped. */
  viewBox?: string;
  style: StyleProp<ViewStyle>;
}

/** A radial gradient that is stretched to the size in `style`. */
export const Glow = memo(function Glow({ color, viewBox = '0 0 100 100', style }: GlowProps): ReactNode {
  const gradientId = useId();
  return (
    <View style={style}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            {STOP_OPACITIES.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (STOP_OPACITIES.length - 1)}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
