import type { Line } from '@vanclerk/core';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import { useToast } from '../../../shared/components';
import type { Form } from '../../../shared/forms';
import type { LineSort } from '../kinds';

export interface LineValues {
  lines: Line[];
  taxRate: number;
}

type TypedField = 'description' | 'qty' | 'unitPriceMinor';

/** The changes to a form's lines. They keep their identity, so that typing draws only one line again. */
export function useLineList(form: Form<LineValues>) {
  const { t } = useTranslation();
  const toast = useToast();
  const [added, setAdded] = useState<{ id: string; sort: LineSort }>();
  const latest = useRef(form);
  useEffect(() => {
    latest.current = form;
  });

  const list = useMemo(() => {
    function splice(index: number, count: number, ...inserted: Line[]) {
      const lines = [...latest.current.values.lines];
      const removed = lines.splice(index, count, ...inserted);
      latest.current.set('lines', lines);
      return removed;
    }

    return {
      add(sort: LineSort, given: Partial<Line> = {}) {
        const id = newId();
        const kind = sort === 'discount' ? 'text' : sort;
        splice(Infinity, 0, {
          id,
          kind,
          partId: null,
          description: '',
          qty: 1,
          unitPriceMinor: null,
          ...given,
        });
        setAdded({ id, sort });
      },

      remove(index: number) {
        const [line] = splice(index, 1);
        if (line?.description) {
          const undo = { label: t('common.undo'), onPress: () => splice(index, 0, line) };
          toast(t('lines.removed'), { tone: 'info', action: undo });
        }
      },

      control: (index: number, name: TypedField) => {
        const { onChange, ref } = latest.current.field(`lines.${index}.${name}`);
        return { onChange, ref };
      },
    };
  }, [t, toast]);

  return { list, added };
}

export type LineList = ReturnType<typeof useLineList>['list'];
