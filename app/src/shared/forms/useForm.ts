import { useLayoutEffect, useRef, useState } from 'react';
import {
  createFormControl,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import { useErrorText, type ErrorText } from '../hooks/useErrorText';

interface FormOptions<Values, Input, Result> {
  initial: Values;
  /** Runs the schema and rules from `core` on what was entered. What they throw shows beside the fields. */
  check(values: Values): Input;
  save(input: Input): Promise<Result>;
  onSaved?(result: Result, input: Input): void;
}

interface Focusable {
  focus(): void;
}

/** The library's own hook draws every form a second time as it opens. */
function useValues<Values extends FieldValues>(initial: Values) {
  const [state] = useState(() =>
    createFormControl<Values>({ defaultValues: initial as DefaultValues<Values> }),
  );
  const [current, setCurrent] = useState({ values: initial, isDirty: false });
  useLayoutEffect(
    () =>
      state.subscribe({
        formState: { values: true, isDirty: true },
        callback: ({ values, isDirty = false }) => setCurrent({ values, isDirty }),
      }),
    [state],
  );
  return { state, ...current };
}

/** A form's values, its errors from the rules or the server, and its saving. It keeps its input whatever fails. */
export function useForm<Values extends FieldValues, Input, Result>({
  initial,
  check,
  save,
  onSaved,
}: FormOptions<Values, Input, Result>) {
  const { state, values, isDirty } = useValues(initial);
  const textOf = useErrorText();
  const [failure, setFailure] = useState<ErrorText | null>(null);
  const [busy, setBusy] = useState(false);
  const [controls] = useState(() => new Map<string, Focusable | null>());
  const phase = useRef<'editing' | 'saving' | 'saved'>('editing');

  function set<Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>) {
    state.setValue(name, value, { shouldDirty: true });
    phase.current = phase.current === 'saved' ? 'editing' : phase.current;
    setFailure(shown => {
      const isAbout = (path: string) =>
        `${path}.`.startsWith(`${name}.`) || name.startsWith(`${path}.`);
      const others = Object.entries(shown?.fields ?? {}).filter(([path]) => !isAbout(path));
      return shown && { message: '', fields: Object.fromEntries(others) };
    });
  }

  function show({ message, fields }: ErrorText) {
    const first = [...controls].find(([name, control]) => control && name in fields)?.[1];
    // A problem with a field that the form doesn't show goes above the form instead.
    const unplaced = Object.entries(fields).find(([name]) => !controls.get(name))?.[1];
    setFailure({ message: unplaced ?? (first ? '' : message), fields });
    first?.focus();
  }

  /** `then` stands in for `onSaved`, for a second button such as "Save and send". */
  async function submit(then = onSaved): Promise<void> {
    if (phase.current === 'saving') {
      return;
    }
    phase.current = 'saving';
    setBusy(true);
    try {
      const input = check(state.getValues());
      const result = await save(input);
      phase.current = 'saved';
      setFailure(null);
      state.reset(state.getValues());
      then?.(result, input);
    } catch (error) {
      phase.current = 'editing';
      show(textOf(error));
    } finally {
      setBusy(false);
    }
  }

  return {
    values,
    set,
    /** The props of one of the kit's fields. */
    field: <Name extends Path<Values>>(name: Name) => ({
      value: state.getValues(name),
      onChange: (value: PathValue<Values, Name> | null) =>
        set(name, value as PathValue<Values, Name>),
      error: failure?.fields[name],
      ref: (control: Focusable | null) => void controls.set(name, control),
    }),
    errorOf: (path: string) => failure?.fields[path],
    /** What went wrong, where no field shows it. */
    error: failure?.message || undefined,
    busy,
    isDirty,
    isSaved: () => phase.current === 'saved',
    submit: () => submit(),
    submitThen: submit,
  };
}

export type Form<Values extends FieldValues> = Omit<
  ReturnType<typeof useForm<Values, never, never>>,
  'submitThen'
>;
