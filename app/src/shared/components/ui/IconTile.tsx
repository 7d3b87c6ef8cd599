import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '../../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'slate', size = 36, round }: IconTileProps) {
  const { fill, text } = tones[tone];
  const borderRadius = round ? radii.full : Math.round(size / 4);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: fill }]}>
      <Icon name={icon} size={Math.max(14, Math.round(size / 2))} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
