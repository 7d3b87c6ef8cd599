import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components';

const MORE_AT_ONCE = 100;

/** For rows inside a screen that scrolls as a whole: the first ones, and the button that shows more. */
export function useFirstFew<Item>(items: readonly Item[], atFirst: number) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(atFirst);
  const number = Math.min(items.length - limit, MORE_AT_ONCE);
  return {
    shown: items.slice(0, limit),
    more: number > 0 && (
      <Button
        variant="link"
        size="pill"
        label={t('kit.showMore', { number })}
        onPress={() => setLimit(limit + MORE_AT_ONCE)}
      />
    ),
  };
}
