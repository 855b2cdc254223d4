/** Each month's names in the supported languages, as search keys, from January to December. */
export const MONTH_NAMES = [
  ['january', 'enero', 'januar', 'janner', 'janvier', 'janeiro', 'gennaio'],
  ['february', 'febrero', 'februar', 'feber', 'fevrier', 'fevereiro', 'febbraio'],
  ['march', 'marzo', 'maerz', 'mrz', 'mars', 'marco'],
  ['april', 'abril', 'avril', 'aprile'],
  ['may', 'mayo', 'mai', 'maio', 'maggio'],
  ['june', 'junio', 'juin', 'junho', 'giugno'],
  ['july', 'julio', 'juillet', 'julho', 'luglio'],
  ['august', 'agosto', 'aout'],
  ['september', 'septiembre', 'setiembre', 'septembre', 'setembro', 'settembre'],
  ['october', 'octubre', 'oktober', 'octobre', 'outubro', 'ottobre'],
  ['november', 'noviembre', 'novembre', 'novembro'],
  ['december', 'diciembre', 'dezember', 'decembre', 'dezembro', 'dicembre'],
];

export const ROMAN_MONTH_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii'.split(' ');
