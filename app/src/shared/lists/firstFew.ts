/** "Grace Lee, Omar Haddad, …" */
export const firstFew = <Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string | undefined,
) => items.slice(0, 2).map(nameOf).join(', ') + (items.length > 2 ? ', …' : '');
