import { LIMITS, type Line } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, Text } from '../../../shared/components';
import type { Form } from '../../../shared/forms';
import { figuresOf, orZero } from '../figures';
import { useLineList, type LineValues } from '../hooks/useLineList';
import { AddLineButtons } from './AddLineButtons';
import { EditableLine } from './EditableLine';
import { LineTotals } from './LineTotals';

/** A longer document opens as plain rows, each of which a tap turns into fields. */
const MOST_LINES_UNFOLDED = 15;

interface LineEditorProps<Values extends LineValues> {
  form: Form<Values>;
  clientId: string | null;
  /** Where a line came from, in a few words. */
  sourceOf?(line: Values['lines'][number]): string | undefined;
}

/** The section of a quote's or an invoice's form that edits its lines, with live totals. */
export function LineEditor<Values extends LineValues>({
  clientId,
  sourceOf,
  ...props
}: LineEditorProps<Values>) {
  const { t } = useTranslation();
  // The editor touches only the values of `LineValues`, whatever else the form holds.
  const form = props.form as unknown as Form<LineValues>;
  const { lines, taxRate } = form.values;
  const { list, added } = useLineList(form);
  const [startsFolded] = useState(lines.length > MOST_LINES_UNFOLDED);
  const isFull = lines.length >= LIMITS.lines;

  const draw = (line: Line, index: number) => (
    <EditableLine
      key={line.id}
      list={list}
      index={index}
      kind={line.kind}
      description={line.description}
      qty={line.qty}
      unitPriceMinor={line.unitPriceMinor}
      descriptionError={form.errorOf(`lines.${index}.description`)}
      qtyError={form.errorOf(`lines.${index}.qty`)}
      priceError={form.errorOf(`lines.${index}.unitPriceMinor`)}
      source={sourceOf?.(line)}
      addedAs={added?.id === line.id ? added.sort : undefined}
      startsFolded={startsFolded}
    />
  );

  return (
    <Section
      icon="list-outline"
      title={t('lines.title')}
      action={
        isFull ? undefined : { icon: 'add', label: t('lines.add'), onPress: () => list.add('text') }
      }
    >
      {lines.map(draw)}
      {lines.length === 0 && <Text tone="secondary">{t('lines.empty')}</Text>}
      {isFull ? (
        <Text variant="small" tone="muted">
          {t('lines.full', { max: LIMITS.lines })}
        </Text>
      ) : (
        <AddLineButtons clientId={clientId} onAdd={list.add} />
      )}
      <LineTotals lines={lines.map(figuresOf)} taxRate={orZero(taxRate)} />
    </Section>
  );
}
