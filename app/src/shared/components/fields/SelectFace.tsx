import { joinFilled } from '@vanclerk/core';
import { StyleSheet, type View } from 'react-native';
import { radii } from '../../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useField, type BaseFieldProps } from './field';
import { FieldBox, FieldFrame } from './FieldFrame';
import { FieldValue, type FieldValueProps } from './FieldValue';
import { useFocusTarget } from './useFocusTarget';

export interface SelectFaceProps extends BaseFieldProps, FieldValueProps {
  onPress(): void;
}

/** The box of a field whose value is chosen somewhere else, such as in an `OptionSheet`. */
export function SelectFace({ ref, text, placeholder, note, onPress, ...props }: SelectFaceProps) {
  const { look, frame, described, focusEvents } = useField(props);
  const button = useFocusTarget<View>(ref);
  const { label, disabled } = props;
  return (
    <FieldFrame {...frame}>
      <Touchable
        {...described}
        {...focusEvents}
        ref={button}
        aria-label={joinFilled([label, text || placeholder], ', ')}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.button}
      >
        <FieldBox
          label={label}
          look={look}
          trailing={!disabled && <Icon name="chevron-down" size={18} tone="muted" />}
        >
          <FieldValue text={text} placeholder={placeholder} note={note} />
        </FieldBox>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.input },
});
