import type { PartUpdate } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Checkbox, Section } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import type { PartUpdates } from '../../hooks/useExpenseReview';

/** Offers to bring the parts that the document names up to date. */
export function PartsSection({ offered, chosen, choose }: PartUpdates) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasAll = chosen.length === offered.length;

  function changesOf({ part, changes }: PartUpdate) {
    const figures = [
      ['unitCostMinor', format.money],
      ['stockQty', format.quantity],
    ] as const;
    return figures
      .filter(([name]) => name in changes)
      .map(([name, write]) => {
        const values = [part[name], changes[name]].flatMap(value =>
          typeof value === 'number' ? write(value) : [],
        );
        return `${t(`drafts.parts.${name}`)} ${values.join(' → ')}`;
      })
      .join(' · ');
  }

  return (
    <Section
      icon="cube-outline"
      title={t('drafts.parts.title')}
      gap="xs"
      action={{
        label: t(hasAll ? 'drafts.parts.none' : 'drafts.parts.all'),
        onPress: () => choose(hasAll ? [] : offered),
      }}
    >
      {offered.map(update => (
        <Checkbox
          key={update.part.id}
          label={update.part.name}
          hint={changesOf(update)}
          value={chosen.includes(update)}
          onChange={isOn =>
            choose(isOn ? [...chosen, update] : chosen.filter(one => one !== update))
          }
        />
      ))}
    </Section>
  );
}
