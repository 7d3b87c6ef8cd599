import { useNavigation } from '@react-navigation/native';
import { DOC_TYPES, joinFacts } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../../services/workspace';
import {
  ActionMenu,
  Button,
  Header,
  IconButton,
  Row,
  Stack,
  Text,
} from '../../../../shared/components';
import { useIsWide } from '../../../../shared/hooks/useIsWide';
import { useTeam } from '../../../team';
import { useOutcome } from '../../hooks/useOutcome';
import type { Review } from '../../hooks/useReview';

const TYPE_ICONS = {
  receipt: 'receipt-outline',
  supplier_invoice: 'document-text-outline',
  work_order: 'clipboard-outline',
} as const;

export function ReviewHeader({ review: { draft, pile, readAs } }: { review: Review }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const isOwn = useMember().id === draft.createdBy;
  const name = useTeam().nameOf(draft.createdBy);
  const outcome = useOutcome(draft);

  const title = t(`drafts.review.title.${draft.docType}`);
  const subtitle = joinFacts([
    pile.total > 1 && t('drafts.review.position', { position: pile.position, total: pile.total }),
    isWide || isOwn ? t(`drafts.outcome.${outcome}.becomes`) : t('drafts.review.from', { name }),
  ]);

  const readings = DOC_TYPES.filter(type => type !== draft.docType).map(type => ({
    icon: TYPE_ICONS[type],
    label: t(`drafts.review.readAs.${type}`),
    onPress: () => readAs(type),
  }));
  const actions = (
    <>
      <ActionMenu
        title={t('drafts.review.changeType')}
        actions={readings}
        renderTrigger={open => (
          <IconButton icon="swap-horizontal" label={t('drafts.review.changeType')} onPress={open} />
        )}
      />
      {pile.skip && <Button variant="link" label={t('drafts.review.skip')} onPress={pile.skip} />}
    </>
  );

  return isWide ? (
    <Row gap="xs" padding="lg">
      <Stack gap="none" grow>
        <Text variant="title" heading={1}>
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      </Stack>
      {actions}
    </Row>
  ) : (
    <Header title={title} subtitle={subtitle} onBack={navigation.goBack} actions={actions} />
  );
}
