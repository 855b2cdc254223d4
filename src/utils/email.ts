import { MAX_EMAIL_LENGTH } from '../constants/limits';
import { normalizeLine } from './text';

export type EmailError =
  'multiple' | 'missing_at' | 'too_long' | 'invalid_local_part' | 'invalid_domain';

export type EmailResult = { isValid: true; email: string } | { isValid: false; error: EmailError };

/** Dot-separated atoms of RFC 5322, with the non-ASCII letters that RFC 6532 adds. */
const LOCAL_PART_ATOM = /^[\w!#$%&'*+/=?^`{|}~\u00c0-\ud7ff-]+$/;
const DOMAIN_LABEL = /^(?!-)[a-z\d\u00c0-\ud7ff-]*[a-z\d\u00c0-\ud7ff]$/;
const TOP_LEVEL_DOMAIN = /\.[^.\d][^.]+$/;

/** Removes what mail apps add to a copied address, and the spaces that keyboards insert. */
function extractAddress(line: string): string {
  return line
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[.,; ]+$/, '')
    .replace(/^[^<>@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/, '')
    .replace(/ ?([@.]) ?/g, '$1')
    .replace(/\u2019/g, "'")
    .trim();
}

function findAddressError(address: string): EmailError | null {
  const [localPart = '', domain, ...otherParts] = address.split('@');
  if (address.length > MAX_EMAIL_LENGTH) {
    return 'too_long';
  }
  if (domain === undefined) {
    return 'missing_at';
  }
  if (otherParts.length > 0) {
    return 'multiple';
  }
  if (!localPart.split('.').every(atom => LOCAL_PART_ATOM.test(atom))) {
    return 'invalid_local_part';
  }
  const isDomainValid =
    TOP_LEVEL_DOMAIN.test(domain) && domain.split('.').every(label => DOMAIN_LABEL.test(label));
  return isDomainValid ? null : 'invalid_domain';
}

/** Normalises typed or pasted `input` to one lower-case address. */
export function normalizeEmail(input: string): EmailResult {
  const line = normalizeLine(input);
  const email = line.length > MAX_EMAIL_LENGTH ? line : extractAddress(line);
  const error = findAddressError(email);
  return error === null ? { isValid: true, email } : { isValid: false, error };
}
