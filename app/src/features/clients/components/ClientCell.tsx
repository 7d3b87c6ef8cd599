import { Avatar, Text } from '../../../shared/components';

/** A client in a table. */
export function ClientCell({ name, strong }: { name: string; strong?: boolean }) {
  return (
    <>
      <Avatar name={name} size={strong ? 36 : 28} />
      <Text variant={strong ? 'label' : 'body'} numberOfLines={1}>
        {name}
      </Text>
    </>
  );
}
