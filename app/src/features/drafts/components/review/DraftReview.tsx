import { useNavigation } from '@react-navigation/native';
import type { Draft } from '@vanclerk/core';
import { Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCollection } from '../../../../services/workspace';
import { Divider, ScreenSkeleton } from '../../../../shared/components';
import { useIsWide } from '../../../../shared/hooks/useIsWide';
import { colors } from '../../../../theme';
import { DocumentViewer, useOrigin } from '../../../attachments';
import type { Pile } from '../../hooks/usePile';
import { useReview } from '../../hooks/useReview';
import { DuplicateNotice } from './DuplicateNotice';
import { ExpenseReview } from './ExpenseReview';
import { ReviewHeader } from './ReviewHeader';
import { UnreadReview } from './UnreadReview';
import { WorkOrderReview } from './WorkOrderReview';

interface DraftReviewProps {
  draft: Draft;
  pile: Pile;
  manually: boolean;
}

/** A draft's document, with its fields under it or beside it. */
export function DraftReview({ draft, pile, manually }: DraftReviewProps) {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const review = useReview(draft, pile, manually);
  const { sourceAttachmentId: id, docType, fields, status } = draft;
  const origin = useOrigin(useCollection('attachments').get(id));
  const { isManual, values } = review.edits;
  // Comparing loads all expenses, which most reviews can do without.
  const mayRepeat =
    draft.duplicate || ['vendor', 'date', 'amountMinor'].some(name => name in values);
  const hasForm = (status === 'ready' || isManual) && review.state !== 'upload_failed';
  const Form = docType === 'work_order' ? WorkOrderReview : ExpenseReview;
  // A form starts anew, under the edits, when the reading changes; never while it is typed from scratch.
  const formKey = JSON.stringify([docType, isManual || [fields.vendor, fields.category]]);

  const heading = (
    <>
      <ReviewHeader review={review} />
      <Suspense>{mayRepeat && <DuplicateNotice review={review} />}</Suspense>
    </>
  );
  return (
    <View style={[styles.fill, isWide && styles.sideBySide]}>
      {!isWide && heading}
      <DocumentViewer
        attachmentId={id}
        highlight={review.highlight}
        pageTurns={draft.pageTurns}
        toolbar={isWide}
        caption={origin}
        onExpand={() => navigation.navigate('File', { id })}
        style={styles.document}
      />
      <View style={isWide ? styles.pane : hasForm ? styles.form : styles.notice}>
        {isWide && heading}
        {isWide && <Divider />}
        <Suspense fallback={<ScreenSkeleton rows={3} />}>
          {hasForm ? <Form key={formKey} review={review} /> : <UnreadReview review={review} />}
        </Suspense>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  // Both give way to the keyboard, so the place of the field that is being typed stays in view.
  document: { flex: 2 },
  form: { flex: 3 },
  notice: { flexShrink: 1 },
  pane: { width: '42%', minWidth: 360, maxWidth: 520, backgroundColor: colors.card },
});
