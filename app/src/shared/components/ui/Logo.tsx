import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../theme';

interface LogoProps {
  shape?: 'tile' | 'round' | 'bare';
  size?: number;
  /** The colour behind the van, which shows through its tick and window. */
  ground?: string;
}

export function Logo({ shape = 'tile', size = 40, ground = colors.brand }: LogoProps) {
  const isRound = shape === 'round';
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        {shape !== 'bare' && <Rect width={64} height={64} rx={isRound ? 32 : 14} fill={ground} />}
        <G transform={isRound ? 'translate(7.7 7.2) scale(0.76)' : undefined}>
          <Path
            fill={colors.card}
            d="M12 15h29.4a5 5 0 0 1 4.3 2.4l6.1 10.1 2.6 1.2a4.5 4.5 0 0 1 2.6 4.1V41a3 3 0 0 1-3 3H10a3 3 0 0 1-3-3V20a5 5 0 0 1 5-5z"
          />
          <G stroke={ground} strokeLinecap="round" strokeLinejoin="round">
            <Path d="m15.5 27.2 5.5 5.5L31.5 22" fill="none" strokeWidth={4.6} />
            <Path d="M39.5 20.7h2.3l4.2 7h-6.5z" fill={ground} strokeWidth={2} />
            <Circle cx={18.5} cy={45} r={6} fill={colors.card} strokeWidth={2.6} />
            <Circle cx={45.5} cy={45} r={6} fill={colors.card} strokeWidth={2.6} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
