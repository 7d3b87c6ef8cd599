import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FieldProps } from './field';
import type { FieldValueProps } from './FieldValue';
import { OptionSheet, type Option, type OptionSheetProps } from './OptionSheet';
import { SelectFace } from './SelectFace';

type Choosing<Value> = Omit<FieldValueProps, 'text'> &
  Pick<OptionSheetProps<Value>, 'options' | 'searchable' | 'addNew' | 'emptyMessage'>;

/** With `noneLabel` it has a first option of that name, whose value is null. */
export type SelectFieldProps<Value> = Choosing<Value> &
  FieldProps<Value, Value | null> & { noneLabel?: string; onToggle?(isOpen: boolean): void };

export function SelectField<Value>({
  value = null,
  onChange,
  options,
  noneLabel,
  onToggle,
  searchable,
  addNew,
  emptyMessage,
  placeholder,
  ...face
}: SelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const offered = useMemo<readonly Option<Value | null>[]>(
    () => (noneLabel ? [{ value: null, label: noneLabel }, ...options] : options),
    [noneLabel, options],
  );

  function toggle(opens: boolean) {
    setIsOpen(opens);
    onToggle?.(opens);
  }
  return (
    <View>
      <SelectFace
        {...face}
        text={options.find(option => option.value === value)?.label}
        placeholder={placeholder ?? noneLabel ?? t('kit.choose')}
        onPress={() => toggle(true)}
      />
      <OptionSheet
        {...{ searchable, addNew, emptyMessage }}
        visible={isOpen}
        title={face.label}
        options={offered}
        selected={[value]}
        onSelect={onChange}
        onClose={() => toggle(false)}
      />
    </View>
  );
}

export type MultiSelectFieldProps<Value> = Choosing<Value> & FieldProps<readonly Value[], Value[]>;

export function MultiSelectField<Value>({
  value,
  onChange,
  options,
  searchable,
  addNew,
  emptyMessage,
  placeholder,
  ...face
}: MultiSelectFieldProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = value ?? [];
  const toggle = (picked: Value) =>
    onChange(
      selected.includes(picked)
        ? selected.filter(other => other !== picked)
        : [...selected, picked],
    );
  return (
    <View>
      <SelectFace
        {...face}
        text={options
          .filter(option => selected.includes(option.value))
          .map(option => option.label)
          .join(', ')}
        placeholder={placeholder ?? t('kit.choose')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...{ options, selected, searchable, addNew, emptyMessage }}
        multiple
        visible={isOpen}
        title={face.label}
        onSelect={toggle}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
