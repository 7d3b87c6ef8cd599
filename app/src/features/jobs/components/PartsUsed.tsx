import { useNavigation } from '@react-navigation/native';
import {
  countAgainstQuote,
  labourPriceAt,
  mayChangeJobLine,
  type Job,
  type JobLine,
  type NewJobLine,
} from '@vanclerk/core';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBusiness, useCollection, useMember } from '../../../services/workspace';
import { Button, Divider, EmptyState, Row, Stack } from '../../../shared/components';
import { sizes, spacing } from '../../../theme';
import { PartPicker } from '../../parts';
import { UsedLineRow } from './UsedLineRow';
import { UsedLineSheet, type EditedLine } from './UsedLineSheet';

export function PartsUsed({ job, lines }: { job: Job; lines: readonly JobLine[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const business = useBusiness();
  const quote = useCollection('quotes').get(job.quoteId);
  const [isPicking, setIsPicking] = useState(false);
  const [edited, setEdited] = useState<EditedLine | null>(null);
  const hasQuote = Boolean(quote);

  const begin = (line: Omit<NewJobLine, 'jobId'>) =>
    setEdited({ start: { ...line, jobId: job.id } });
  const beginLabour = () =>
    begin({
      kind: 'labour',
      description: t('jobs.labour', { lng: business.locale }),
      unitPriceMinor: labourPriceAt(business.labourRateMinor),
    });

  return (
    <Stack gap="none" style={styles.tab}>
      {lines.length === 0 && (
        <EmptyState
          compact
          tone="slate"
          icon="cube-outline"
          title={t('jobs.parts.empty')}
          message={t('jobs.parts.hint')}
        />
      )}
      {countAgainstQuote(lines, quote?.lines).map(counted => (
        <Fragment key={counted.line.id}>
          <UsedLineRow
            counted={counted}
            hasQuote={hasQuote}
            onPress={
              mayChangeJobLine(member, counted.line)
                ? () => setEdited({ saved: counted.line })
                : undefined
            }
          />
          <Divider />
        </Fragment>
      ))}
      <Row wrap justify={lines.length === 0 ? 'center' : 'start'} style={styles.buttons}>
        <Button
          variant="tinted"
          size="pill"
          icon="barcode-outline"
          label={t('jobs.parts.scan')}
          onPress={() => navigation.navigate('Scan', { jobId: job.id })}
        />
        <Button
          variant="secondary"
          size="pill"
          icon="add"
          label={t('jobs.parts.fromList')}
          onPress={() => setIsPicking(true)}
        />
        <Button
          variant="secondary"
          size="pill"
          icon="time-outline"
          label={t('jobs.labour')}
          onPress={beginLabour}
        />
      </Row>
      <PartPicker
        visible={isPicking}
        addNew={{
          label: t('jobs.parts.other'),
          onPress: query => begin({ description: query || undefined, qty: 1 }),
        }}
        onPick={({ id, name, unitPriceMinor }) =>
          begin({ partId: id, description: name, qty: 1, unitPriceMinor })
        }
        onClose={() => setIsPicking(false)}
      />
      {edited && (
        <UsedLineSheet edited={edited} hasQuote={hasQuote} onClose={() => setEdited(null)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tab: { paddingHorizontal: sizes.gutter },
  buttons: { rowGap: 0, paddingVertical: spacing.sm },
});
