import { Avatar, Row, Text } from '../../../shared/components';
import { useTeam } from '../../team';

const MOST_SHOWN = 3;

export function TeamAvatars({ ids, size = 30 }: { ids: readonly string[]; size?: number }) {
  const { nameOf } = useTeam();
  const shown = ids.length > MOST_SHOWN ? ids.slice(0, MOST_SHOWN - 1) : ids;
  return (
    <Row gap="xs" aria-hidden>
      {shown.map(id => (
        <Avatar key={id} name={nameOf(id)} size={size} />
      ))}
      {shown !== ids && (
        <Text variant="smallLabel" tone="muted">{`+${ids.length - shown.length}`}</Text>
      )}
    </Row>
  );
}
