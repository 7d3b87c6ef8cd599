import {
  identifiesRows,
  IMPORT_FIELDS,
  joinFacts,
  type ImportField,
  type ImportPreview,
} from '@vanclerk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Footer,
  IconTile,
  List,
  ListRow,
  Notice,
  Screen,
  SectionHeading,
  SelectField,
  SwitchRow,
} from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { spacing } from '../../../theme';
import type { Importing } from '../hooks/useImport';

interface ColumnsStepProps {
  header: ReactNode;
  preview: ImportPreview;
  importing: Importing;
}

export function ColumnsStep({ header, preview, importing }: ColumnsStepProps) {
  const { kind, headings, columns, hasHeadings } = preview;
  const { correct, next, back } = importing;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isUsable = identifiesRows(columns);
  const options = IMPORT_FIELDS[kind].map(value => ({
    value,
    label: t(`imports.fields.${value}`),
  }));

  /** A field is filled by one column, so the one that had it lets go. */
  const assign = (index: number, chosen: ImportField | null) =>
    correct({
      columns: columns.map((name, at) => (at === index ? chosen : name === chosen ? null : name)),
    });

  return (
    <Screen
      scroll={false}
      header={header}
      footer={
        <Footer
          above={!isUsable && <Notice tone="amber" message={t('imports.columns.needName')} />}
        >
          <Button variant="secondary" label={t('imports.file.another')} onPress={back} />
          <Button
            label={t('common.continue')}
            disabled={!isUsable}
            busy={next.busy}
            onPress={next.run}
          />
        </Footer>
      }
    >
      <List
        grouped
        items={headings.map((heading, index) => ({ ...heading, index }))}
        keyOf={({ index }) => String(index)}
        header={
          <SectionHeading
            title={t('imports.columns.title')}
            detail={t('imports.columns.used', {
              used: columns.filter(Boolean).length,
              all: columns.length,
            })}
          />
        }
        footer={
          <SwitchRow
            label={t('imports.columns.hasHeadings')}
            value={hasHeadings}
            onChange={value => correct({ hasHeadings: value })}
          />
        }
        renderItem={({ title, examples, index }, position) => (
          <ListRow
            position={position}
            leading={
              isWide && (
                <IconTile
                  round
                  size={28}
                  icon={columns[index] ? 'checkmark' : 'remove'}
                  tone={columns[index] ? 'green' : 'slate'}
                />
              )
            }
            title={(hasHeadings && title) || t('imports.columns.numbered', { number: index + 1 })}
            subtitle={joinFacts(hasHeadings ? examples : [title, ...examples])}
            action={
              <View style={[styles.choice, isWide && styles.wideChoice]}>
                <SelectField<ImportField>
                  label={t('imports.columns.importAs')}
                  options={options}
                  noneLabel={t('imports.columns.leaveOut')}
                  searchable={false}
                  value={columns[index] ?? null}
                  onChange={chosen => assign(index, chosen)}
                />
              </View>
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: { width: 168, paddingVertical: spacing.sm },
  wideChoice: { width: 320 },
});
