import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Footer, Notice, Sheet, useCloseThen } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { useTeam } from '../../../team';
import { comparedDraft, useOriginal } from '../../hooks/useOriginal';
import type { Review } from '../../hooks/useReview';
import { Comparison } from './Comparison';

/** Warns of a likely duplicate, and shows both side by side to a member who may see the other. */
export function DuplicateNotice({ review }: { review: Review }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { firstNameOf } = useTeam();
  const { discard, edits } = review;
  const draft = { ...review.draft, fields: { ...review.draft.fields, ...edits.values } };
  const { reason, original } = useOriginal(draft);
  const [isComparing, setIsComparing] = useState(false);
  const [isDifferent, setIsDifferent] = useState(false);
  const close = () => setIsComparing(false);
  const { closeThen, onDismiss } = useCloseThen(close);

  const message = original
    ? t(original.kind === 'draft' ? 'drafts.duplicate.captured' : 'drafts.duplicate.saved', {
        name: firstNameOf(original.createdBy),
        date: format.dayOf(original.createdAt, 'short'),
      })
    : t('drafts.duplicate.unseen');

  return (
    <>
      {reason && !isDifferent && (
        <Notice
          banner
          tone="orange"
          icon="copy-outline"
          title={t('drafts.states.duplicate')}
          message={message}
          action={
            original && {
              label: t('drafts.duplicate.compare'),
              onPress: () => setIsComparing(true),
            }
          }
        />
      )}
      {reason && original && (
        <Sheet
          visible={isComparing}
          title={t('drafts.duplicate.question')}
          subtitle={t(`drafts.duplicate.reasons.${reason}`)}
          width={760}
          onClose={close}
          onDismiss={onDismiss}
          footer={
            <Footer stacked>
              <Button label={t('drafts.duplicate.same')} onPress={() => closeThen(discard.run)} />
              <Button
                variant="secondary"
                label={t('drafts.duplicate.different')}
                onPress={() => closeThen(() => setIsDifferent(true))}
              />
            </Footer>
          }
        >
          <Comparison sides={[comparedDraft(draft, 'this'), original]} />
        </Sheet>
      )}
    </>
  );
}
