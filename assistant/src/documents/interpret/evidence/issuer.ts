import type { Findings } from '../candidates';
import { namesStreet, WEB_ADDRESS } from '../candidates/addresses';
import { domainsIn } from '../candidates/brands';
import { bareName, isSameParty, legalFormOf, type Name } from '../candidates/names';
import { lettersAndDigits, likeness } from '../words/spelling';
import { isAboveAddress, positionWeigher } from './namePosition';
import { weighWording } from './nameWording';
import { ranked, weigh, type Candidate } from '../weigh';

const WEIGHTS = {
  repeated: 2,
  /** The firm's first word is its brand, and starts another row. */
  brandRepeated: 1,
  inWebAddress: 3,
  /** Named only once, over the second address of the heading: the buyer. */
  secondAddressee: -2,
};

/** Prepares to weigh how far the rest of the document bears a name out. */
function echoWeigher({ rows, names, items }: Findings): (name: Name) => number {
  const domains = domainsIn(rows);
  const lines = [...new Set(names.map(name => name.spans[0].row))].map(row => ({
    row,
    plain: lettersAndDigits(row.text.replace(WEB_ADDRESS, '')),
  }));
  const firstStreet = rows.find(row => namesStreet(row.text))?.index ?? Infinity;
  const firstItem = items[0]?.total.row.index ?? 0;

  return name => {
    const { text, spans } = name;
    const { index } = spans[0].row;
    const bare = bareName(text);
    const brand = lettersAndDigits(text.split(' ')[0] ?? '');
    const elsewhere = lines
      .filter(({ row }) => spans.every(span => span.row !== row))
      .map(line => line.plain);
    const repeated = bare.length > 3 && elsewhere.some(line => line.includes(bare));
    const spells = (domain: string) =>
      bare.startsWith(domain) || domain.includes(bare) || likeness(domain, bare) > 0.75;
    return weigh(WEIGHTS, {
      repeated,
      brandRepeated:
        !repeated &&
        brand.length > 3 &&
        elsewhere.some(line => line.startsWith(brand)) &&
        !!legalFormOf(text),
      inWebAddress: bare.length > 2 && domains.some(spells),
      secondAddressee:
        !repeated && index > firstStreet && index < firstItem && isAboveAddress(name),
    });
  };
}

/** Ranks the names as that of the firm which issued the document. */
export function weighIssuers(findings: Findings): Candidate<string>[] {
  const [weighPosition, weighEchoes] = [positionWeigher(findings), echoWeigher(findings)];
  const isOwn = ({ text }: { text: string }) => isSameParty(text, findings.context.business.name);
  return ranked(
    findings.names
      .filter(name => !isOwn(name) && !(name.spans.length > 1 && name.spans.some(isOwn)))
      .map(name => ({
        value: name.text,
        spans: name.spans,
        score: weighWording(name) + weighPosition(name) + weighEchoes(name),
      })),
  );
}
