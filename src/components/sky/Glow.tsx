import { memo, type ReactNode, useId } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Svg, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

const STOP_OPACITIES = [1, 0.8, 0.45, 0.16, 0.04, 0];

interface GlowProps {
  color: string;
  style: StyleProp<ViewStyle>;
}

/** An ellipse that fills `style` and fades towards its edge. */
export const Glow = memo(function Glow({ color, style }: GlowProps): ReactNode {
  const gradientId = useId();
  return (
    <View style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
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
