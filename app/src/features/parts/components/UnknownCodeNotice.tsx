import type { Part } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCan, useCollection, useWrites } from '../../../services/workspace';
import { Button, Notice, Row, useConfirm } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { PartPicker } from './PartPicker';

interface UnknownCodeNoticeProps {
  barcode: string;
  /** The office can give the code to a part that came from a price list without one. */
  onGiven(part: Part): void;
}

export function UnknownCodeNotice({ barcode, onGiven }: UnknownCodeNoticeProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const writes = useWrites();
  const mayGive = useCan('parts.write');
  const hasParts = useCollection('parts').all.length > 0;
  const [isPicking, setIsPicking] = useState(false);

  const give = useAction(async (part: Part) => {
    const question = {
      title: t('parts.unknown.replace', { name: part.name }),
      message: t('parts.unknown.replaceMessage', { barcode: part.barcode ?? '' }),
      confirmLabel: t('parts.unknown.replaceConfirm'),
    };
    if (!part.barcode || (await confirm(question))) {
      await writes.update('parts', part, { barcode });
      onGiven(part);
    }
  });

  return (
    <Notice
      icon="barcode-outline"
      title={t('parts.unknown.title')}
      message={t('parts.unknown.message')}
    >
      {mayGive && hasParts && (
        <Row>
          <Button
            size="pill"
            variant="secondary"
            label={t('parts.unknown.existing')}
            busy={give.busy}
            onPress={() => setIsPicking(true)}
          />
          <PartPicker visible={isPicking} onPick={give.run} onClose={() => setIsPicking(false)} />
        </Row>
      )}
    </Notice>
  );
}
