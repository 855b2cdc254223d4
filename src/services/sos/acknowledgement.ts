import { toSearchKey } from '../../utils/text';

/** "OK" as the app's languages write it, and in Cyrillic, which looks the same. */
const OK_WORDS = "o+ ?k+(ay+|ey|ie?)?|k+|ок|vale|de acuerdo|d'accordo?|va bene|alles klar|esta bem";

const FILLER_WORDS = 'm[ou]m|mamm?an?|mae|dad|papa|pai|x+';

const ARRIVAL_PHRASES = [
  "(i'?m |i am )?(coming|on my way)|omw",
  '(ich )?(bin )?unterwegs|(ich )?komme( sofort| gleich|$)',
  '(ya )?voy( para alla| en camino|$)',
  "j'arrive",
  '(estou )?a caminho',
  'arrivo|sto arrivando',
].join('|');

const ACKNOWLEDGEMENT_PATTERN = new RegExp(
  `^(${OK_WORDS})( (${OK_WORDS}|${FILLER_WORDS}))*( (${ARRIVAL_PHRASES})( .*)?)?$`,
);

const OK_EMOJI = /[👍👌][\u{1f3fb}-\u{1f3ff}]?/gu;

const SEPARATORS = /(?:[\s.,;:!¡"“”«»()*–❤-]|\ufe0f)+/g;

/**
 * Accepts "OK" alone or followed by "on my way". Any other wording could be a refusal or a
 * question, and a false positive would end the calls with nobody coming.
 */
export function isAcknowledgement(body: string): boolean {
  const words = toSearchKey(body).replace(OK_EMOJI, ' ok ').replace(SEPARATORS, ' ').trim();
  return !words.includes('?') && ACKNOWLEDGEMENT_PATTERN.test(words);
}
