import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  AmountField,
  CodeField,
  MultiSelectField,
  PercentField,
  SelectField,
} from '../../../app/src/shared/components';
import { renderField } from './renderKit';

describe('a number field', () => {
  test.each([
    ['1,150.5', 115050, '$1,150.50'],
    ['12,5', 1250, '$12.50'],
    [' ', null, ''],
    ['12..5', NaN, '12..5'],
    ['1.2345', 123.45, '1.2345'],
  ])('reads %j as %d and then shows %j', (typed, minor, shown) => {
    const form = renderField(AmountField, { label: 'Total', value: 100 });
    const input = screen.getByLabelText('Total');
    fireEvent(input, 'focus');
    fireEvent.changeText(input, typed);
    expect(input.props.value).toBe(typed);
    fireEvent(input, 'blur');
    expect(form.value).toBe(minor);
    expect(input.props.value).toBe(shown);
  });

  test('shows a value that is set while it is being edited', () => {
    const form = renderField(AmountField, { label: 'Total' });
    const input = screen.getByLabelText('Total');
    fireEvent(input, 'focus');
    fireEvent.changeText(input, '700');
    act(() => form.set(69780));
    expect(input).toHaveDisplayValue('697.80');
  });

  test('drops unreadable text when its form is reset', async () => {
    const form = renderField(AmountField, { label: 'Total' });
    await userEvent.paste(screen.getByLabelText('Total'), 'ten');
    act(() => form.set(null));
    expect(screen.getByLabelText('Total')).toHaveDisplayValue('');
  });

  test('takes a percentage and gives a rate', async () => {
    const form = renderField(PercentField, { label: 'Rate' });
    await userEvent.paste(screen.getByLabelText('Rate'), '14.975');
    expect(form.value).toBe(0.14975);
    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('14.975%');
  });
});

describe('a select field', () => {
  const options = [
    { value: 'a', label: 'Grace Lee' },
    { value: 'b', label: 'Jörg Müller' },
  ];

  test('finds an option without its accents, and closes on the pick', async () => {
    const form = renderField(SelectField, { label: 'Client', options, searchable: true });
    await userEvent.press(screen.getByRole('button', { name: /Client/ }));
    await userEvent.paste(screen.getByLabelText('Search'), 'muller');
    await userEvent.press(screen.getByRole('radio'));
    expect(form.value).toBe('b');
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('gives null for its none', async () => {
    const form = renderField(SelectField, {
      label: 'Client',
      value: 'a',
      options,
      noneLabel: 'Nobody',
    });
    await userEvent.press(screen.getByRole('button', { name: 'Client, Grace Lee' }));
    await userEvent.press(screen.getByRole('radio', { name: 'Nobody' }));
    expect(form.value).toBeNull();
  });

  test('adds and removes several', async () => {
    const form = renderField(MultiSelectField, { label: 'Team', value: ['a'], options });
    await userEvent.press(screen.getByRole('button', { name: /Team/ }));
    await userEvent.press(screen.getByRole('checkbox', { name: /Jörg/ }));
    await userEvent.press(screen.getByRole('checkbox', { name: /Grace/ }));
    expect(form.value).toEqual(['b']);
  });
});

test.each([
  ['', '482 913'],
  ['111111', '111111482913'],
])('a code field that holds %j takes the pasted code from %j', (value, text) => {
  const onComplete = jest.fn();
  renderField(CodeField, { label: 'Code', value, onComplete });
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  expect(onComplete.mock.calls).toEqual([['482913']]);
});
