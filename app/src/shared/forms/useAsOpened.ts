import { useState } from 'react';

/**
 * A record as it was when its form opened. Saving against that sends only what this member
 * changed, and doesn't undo what a colleague changed while the form was open.
 */
export const useAsOpened = <Item>(record: Item) => useState(record)[0];
