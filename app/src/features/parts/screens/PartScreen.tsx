import type { Part } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCan, useCollection, useWrites } from '../../../services/workspace';
import { ActionMenu, Columns, HeaderAction, useToast } from '../../../shared/components';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';
import { MissingRecord, RecordScreen, type ScreenProps } from '../../../shared/navigation';
import { PartFacts } from '../components/PartFacts';
import { PartUses } from '../components/PartUses';
import { StockSection } from '../components/StockSection';

export function PartScreen({ navigation, route }: ScreenProps<'Part'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const writes = useWrites();
  const mayChange = useCan('parts.write');
  const part = useCollection('parts').get(id);

  const edit = () => navigation.navigate('PartForm', { id });
  const remove = useDestructiveAction(
    {
      title: t('parts.delete.title', { name: part?.name }),
      message: t('parts.delete.message'),
      confirmLabel: t('common.delete'),
    },
    async (doomed: Part) => {
      navigation.goBack();
      await writes.remove('parts', doomed);
      toast(t('parts.delete.done'));
    },
  );

  if (!part) {
    return <MissingRecord title={t('parts.one')} />;
  }
  const actions = mayChange && (
    <>
      <HeaderAction icon="create-outline" label={t('common.edit')} onPress={edit} />
      <ActionMenu
        actions={[
          {
            label: t('common.delete'),
            icon: 'trash-outline',
            destructive: true,
            onPress: () => remove.run(part),
          },
        ]}
      />
    </>
  );
  return (
    <RecordScreen title={part.name} subtitle={part.sku ?? undefined} actions={actions}>
      <Columns
        left={
          <PartFacts part={part} onPrice={mayChange ? edit : undefined}>
            <StockSection part={part} />
          </PartFacts>
        }
        right={<PartUses partId={id} />}
      />
    </RecordScreen>
  );
}
