const encoder = new TextEncoder();

// One shared collator: String.prototype.localeCompare is very slow on Hermes.
const collator = new Intl.Collator('en', {numeric: true, sensitivity: 'base'});

export const countUtf8Bytes = text => encoder.encode(text).length;

export const countJsonBytes = value => countUtf8Bytes(JSON.stringify(value));

export const sortByName = items =>
  [...items].sort((first, second) => collator.compare(first.name, second.name));

export const formatInteger = integer =>
  String(integer).replace(/\B(?=(\d{3})+$)/g, ',');

/** Returns "1 job" or "2,418 jobs". `noun` must have a regular plural. */
export const formatCount = (count, noun) =>
  `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Joins the non-empty `parts` with a middle dot. */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');
