import { canonicalBarcode, needsPrice, stockStateOf, type Part } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { Button, Footer, HeaderAction } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { ListScreen } from '../../../shared/lists';
import type { ScreenProps } from '../../../shared/navigation';
import { CsvActions, ImportLink } from '../../imports';
import { PartRow } from '../components/PartRow';
import { usePartColumns } from '../hooks/usePartColumns';
import { partsByName } from '../hooks/useParts';

const FILTERS = [
  { value: 'low', test: (part: Part) => stockStateOf(part) === 'low' },
  { value: 'out', test: (part: Part) => stockStateOf(part) === 'out' },
  { value: 'unpriced', test: needsPrice },
] as const;

const wordsOf = ({ name, sku, barcode }: Part) => [name, sku, canonicalBarcode(barcode ?? '')];

export function PartsScreen({ navigation }: ScreenProps<'Parts'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const parts = useCollection('parts').listed(partsByName);
  const columns = usePartColumns();
  const filters = useMemo(
    () =>
      FILTERS.filter(({ test }) => parts.some(test)).map(filter => ({
        ...filter,
        label: t(`parts.filters.${filter.value}`),
      })),
    [parts, t],
  );

  const open = ({ id }: Part) => navigation.navigate('Part', { id });
  const scan = {
    icon: 'barcode-outline',
    label: t('parts.scan.title'),
    onPress: () => navigation.navigate('Scan'),
  } as const;

  return (
    <ListScreen<Part>
      title={t('parts.title')}
      subtitle={t('parts.count', { count: parts.length })}
      items={parts}
      wordsOf={wordsOf}
      filters={filters}
      searchPlaceholder={t('parts.search')}
      renderRow={part => <PartRow part={part} onPress={() => open(part)} />}
      columns={columns}
      onOpen={open}
      add={{ label: t('parts.new'), onPress: () => navigation.navigate('PartForm') }}
      actions={
        <>
          <CsvActions kind="parts" />
          {isWide && <HeaderAction {...scan} />}
        </>
      }
      empty={{
        icon: 'cube-outline',
        title: t('parts.empty.title'),
        message: t('parts.empty.message'),
        children: <ImportLink kind="parts" />,
      }}
      footer={
        !isWide && (
          <Footer>
            <Button {...scan} />
          </Footer>
        )
      }
    />
  );
}
