import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { textTones, type TextTone } from '../../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  color?: string;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, tone = 'default', color = textTones[tone] }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
