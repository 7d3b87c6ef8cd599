/** An address's first line, to name a site by, and what follows it. */
export function splitAddress(address: string): { street: string; rest: string } {
  const parts = address
    .split(/[,\n]/)
    .map(part => part.trim())
    .filter(Boolean);
  // "12, rue des Lilas" and "Calle Mayor, 5" set the house number off with a comma.
  const length = parts.slice(0, 2).some(part => /^\d{1,4} ?[a-z]{0,3}$/i.test(part)) ? 2 : 1;
  return { street: parts.slice(0, length).join(', '), rest: parts.slice(length).join(', ') };
}
