import { IMPORT_TALLIES, type ImportPreview } from '@vanclerk/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FilterPills, Footer, Notice, Screen, Text } from '../../../shared/components';
import type { Importing } from '../hooks/useImport';
import { BadRows, SampleRows } from './PreviewRows';

interface PreviewStepProps {
  header: ReactNode;
  preview: ImportPreview;
  importing: Importing;
}

export function PreviewStep({ header, preview, importing: { next, back } }: PreviewStepProps) {
  const { kind, counts, badRows } = preview;
  const { t } = useTranslation();
  const groups = IMPORT_TALLIES.filter(tally => counts[tally] > 0);
  const [group, setGroup] = useState(groups[0] ?? 'new');
  const samples = preview.samples.filter(sample => sample.outcome === group);
  const more = counts[group] - samples.length;
  const count = counts.new + counts.changed;

  const around = {
    header: counts.bad > 0 && (
      <Notice
        tone="amber"
        title={t('imports.preview.bad', { count: counts.bad })}
        message={count > 0 ? t('imports.preview.badAdvice') : undefined}
        action={
          group === 'bad'
            ? undefined
            : { label: t('imports.preview.showBad'), onPress: () => setGroup('bad') }
        }
      />
    ),
    toolbar: (
      <FilterPills
        value={group}
        onChange={setGroup}
        options={groups.map(value => ({
          value,
          label: t(`imports.outcomes.${value}`),
          count: counts[value],
        }))}
      />
    ),
  };

  return (
    <Screen
      scroll={false}
      header={header}
      footer={
        <Footer>
          <Button
            variant="secondary"

            label={t('imports.steps.columns')}
            onPress={back}
          />
          <Button
            label={count ? t(`imports.${kind}.confirm`, { count }) : t('imports.preview.nothing')}
            disabled={count === 0}
            busy={next.busy}
            onPress={next.run}
          />
        </Footer>
      }
    >
      {group === 'bad' ? (
        <BadRows {...around} items={badRows} />
      ) : (
        <SampleRows
          {...around}
          kind={kind}
          items={samples}
          footer={
            more > 0 && (
              <Text variant="small" tone="muted" align="center">
                {t('imports.preview.more', { more })}
              </Text>
            )
          }
        />
      )}
    </Screen>
  );
}
