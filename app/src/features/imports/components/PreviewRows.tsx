import {
  IMPORT_FIELDS,
  type BadImportRow,
  type ImportField,
  type ImportKind,
  type ImportSample,
} from '@vanclerk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List, ListRow, Table, Text, type Column } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { useValueText } from '../hooks/useValueText';

const MOST_COLUMNS = 7;
const ROW_COLUMN_WIDTH = 64;

interface RowsProps<Item> {
  items: Item[];
  header: ReactNode;
  toolbar: ReactNode;
  footer?: ReactNode;
}

interface Drawing<Item> {
  columns: Column<Item>[];
  linesOf(item: Item): { title: string; subtitle: string; trailing?: string; children: ReactNode };
}

function Rows<Item extends { row: number }>({
  columns,
  linesOf,
  ...list
}: RowsProps<Item> & Drawing<Item>) {
  const { t } = useTranslation();
  const keyOf = ({ row }: Item) => String(row);
  const number = { title: t('imports.preview.row'), width: ROW_COLUMN_WIDTH, render: keyOf };
  return useIsWide() ? (
    <Table {...list} keyOf={keyOf} columns={[number, ...columns]} />
  ) : (
    <List
      grouped
      items={list.items}
      keyOf={keyOf}
      header={
        <>
          {list.header}
          {list.toolbar}
        </>
      }
      footer={list.footer}
      renderItem={(item, position) => <ListRow position={position} {...linesOf(item)} />}
    />
  );
}

export function BadRows(props: RowsProps<BadImportRow>) {
  const { t } = useTranslation();
  const causeOf = ({ message }: BadImportRow) => (
    <Text variant="small" tone="danger">
      {message}
    </Text>
  );
  return (
    <Rows
      {...props}
      columns={[
        { title: t('imports.preview.inFile'), flex: 2, render: row => row.excerpt },
        { title: t('imports.preview.cause'), flex: 3, render: causeOf },
      ]}
      linesOf={bad => ({
        title: t('imports.preview.rowNumber', { row: bad.row }),
        subtitle: bad.excerpt,
        children: causeOf(bad),
      })}
    />
  );
}

export function SampleRows({ kind, ...props }: RowsProps<ImportSample> & { kind: ImportKind }) {
  const { t } = useTranslation();
  const textOf = useValueText();
  const labelOf = (name: ImportField) => t(`imports.fields.${name}`);
  const changeOf = ({ before, values }: ImportSample, name: ImportField) =>
    `${textOf(before, name) || '–'} → ${textOf(values, name) || '–'}`;
  const offered: readonly ImportField[] = IMPORT_FIELDS[kind];
  const filled = offered.filter(name => props.items.some(({ values }) => textOf(values, name)));

  const columnFor = (name: ImportField): Column<ImportSample> => ({
    title: labelOf(name),
    flex: ['name', 'address', 'email'].includes(name) ? 3 : 2,
    strong: name === 'name',
    align: /Minor$|Qty$/.test(name) ? 'right' : undefined,
    render: sample =>
      name in sample.before ? (
        <Text variant="smallLabel" tone="info">
          {changeOf(sample, name)}
        </Text>
      ) : (
        textOf(sample.values, name)
      ),
  });

  function linesOf(sample: ImportSample) {
    const { values, before } = sample;
    const details = filled.flatMap(name => {
      const text = textOf(values, name);
      const isShownElsewhere = name === 'name' || name === 'unitPriceMinor' || name in before;
      const isFigure = typeof values[name] === 'number';
      return !text || isShownElsewhere ? [] : isFigure ? `${labelOf(name)} ${text}` : text;
    });
    const changes = offered.filter(name => name in before);
    return {
      title: textOf(values, 'name'),
      subtitle: details.join(' · '),
      trailing: textOf(values, 'unitPriceMinor'),
      children: changes.length > 0 && (
        <Text variant="small" tone="info">
          {changes.map(name => `${labelOf(name)} ${changeOf(sample, name)}`).join('\n')}
        </Text>
      ),
    };
  }

  return (
    <Rows {...props} columns={filled.slice(0, MOST_COLUMNS).map(columnFor)} linesOf={linesOf} />
  );
}
