import { LANGUAGE_NAMES, type Language } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember, useWrites } from '../../../services/workspace';
import { IconTile, ListRow, OptionSheet } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { LANGUAGE_OPTIONS } from '../../accounts';

export function LanguageRow() {
  const { t } = useTranslation();
  const member = useMember();
  const writes = useWrites();
  const [isChoosing, setIsChoosing] = useState(false);
  const choose = useAction((language: Language) => writes.update('members', member, { language }));

  return (
    <>
      <ListRow
        leading={<IconTile icon="globe-outline" tone="sky" />}
        title={t('accounts.language')}
        subtitle={LANGUAGE_NAMES[member.language]}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title={t('accounts.language')}
        options={LANGUAGE_OPTIONS}
        selected={[member.language]}
        onSelect={choose.run}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
