import { StyleSheet, View } from 'react-native';
import { avatarTones, radii, tones, type Tone } from '../../../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  /** By default a name always gets the same one of the avatar tones. */
  tone?: Tone;
}

function initialsOf(name: string) {
  const [first = '', ...others] = name
    .normalize()
    .trim()
    .split(/[\s("“„«]+/)
    .map(([letter = '']) => letter);
  return (first + (others.pop() ?? '')).toUpperCase();
}

function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return avatarTones[sum % avatarTones.length] ?? 'slate';
}

export function Avatar({ name, size = 36, tone = toneOf(name) }: AvatarProps) {
  const { fill, text } = tones[tone];
  const fontSize = Math.max(11, Math.round(size * 0.36));
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        weight="bold"
        color={text}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: size }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
