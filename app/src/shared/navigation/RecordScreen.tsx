import { useNavigation } from '@react-navigation/native';
import { Header, Screen, type HeaderProps, type ScreenProps } from '../components';

type RecordScreenProps = Pick<HeaderProps, 'title' | 'subtitle' | 'beside' | 'actions'> &
  Pick<ScreenProps, 'width' | 'footer' | 'children'>;

/** The frame of a record or its form: the way back, and sections from edge to edge. */
export function RecordScreen({ width, footer, children, ...header }: RecordScreenProps) {
  const navigation = useNavigation();
  return (
    <Screen
      flush
      ground="white"
      width={width}
      header={<Header {...header} onBack={navigation.goBack} />}
      footer={footer}
    >
      {children}
    </Screen>
  );
}
