import type { ChatLink } from '@vanclerk/core';
import { View } from 'react-native';
import { ListRow, positionIn } from '../../../shared/components';
import { useFirstFew } from '../../../shared/lists';
import { useOpenRecord } from '../hooks/useOpenRecord';
import { RecordTile } from './RecordTile';

/** Few enough that the answer above them stays in view. */
const AT_FIRST = 5;

export function Links({ links }: { links: ChatLink[] }) {
  const open = useOpenRecord();
  const { shown, more } = useFirstFew(links, AT_FIRST);
  return (
    <View>
      {shown.map((link, index) => (
        <ListRow
          key={link.recordId}
          position={positionIn(index, shown.length)}
          leading={<RecordTile entity={link.entity} id={link.recordId} />}
          title={link.label}
          subtitle={link.detail}
          onPress={() => open(link)}
        />
      ))}
      {more}
    </View>
  );
}
