import { StackActions, useNavigation } from '@react-navigation/native';
import { IMPORT_TALLIES, type Import } from '@vanclerk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  EmptyState,
  Footer,
  KeyValue,
  ProgressBar,
  Screen,
} from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useImportProgress, type Importing } from '../hooks/useImport';

const LOOKS = {
  running: { icon: 'cloud-upload-outline', tone: 'sky', advice: 'imports.progress.mayLeave' },
  done: { icon: 'checkmark', tone: 'green', advice: undefined },
  failed: { icon: 'warning-outline', tone: 'red', advice: 'imports.progress.failedAdvice' },
} as const;

const LISTS = { clients: 'Clients', parts: 'Parts' } as const;

interface ProgressStepProps {
  header: ReactNode;
  started: Import;
  importing: Importing;
}

export function ProgressStep({ header, started, importing: { next, back } }: ProgressStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { locale } = useFormat();
  const { data, refetch } = useImportProgress(started);
  const { kind, counts, progress } = data;
  const status = data.status === 'preview' ? 'running' : data.status;
  const { advice, ...look } = LOOKS[status];

  const footer = (
    <Footer>
      {status === 'done' && (
        <Button variant="secondary" label={t('imports.file.another')} onPress={back} />
      )}
      {status === 'failed' ? (
        <Button
          label={t('common.retry')}
          busy={next.busy}
          onPress={() => next.run().then(() => refetch())}
        />
      ) : (
        <Button
          variant={status === 'done' ? 'primary' : 'secondary'}
          label={t(`imports.${kind}.show`)}
          onPress={() => navigation.dispatch(StackActions.popTo(LISTS[kind]))}
        />
      )}
    </Footer>
  );

  return (
    <Screen header={header} footer={footer}>
      <EmptyState {...look} title={t(`imports.progress.${status}`)} message={advice && t(advice)}>
        <Card gap="md" style={styles.tally}>
          {status !== 'done' && (
            <ProgressBar
              label={t('imports.progress.running')}
              value={progress || undefined}
              height={8}
            />
          )}
          {IMPORT_TALLIES.map(tally => (
            <KeyValue
              key={tally}
              label={t(`imports.outcomes.${tally}`)}
              value={counts[tally].toLocaleString(locale)}
            />
          ))}
        </Card>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tally: { width: '100%', maxWidth: 400 },
});
