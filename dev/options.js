/** The preview's URL parameters. The first choice of each is its default. */
export const OPTIONS = {
  dataset: {
    label: 'Data',
    needsReload: true,
    choices: [
      ['', 'Saved in this browser'],
      ['empty', 'Fresh install'],
      ['sample', 'Sample: eight weeks'],
      ['year', 'Sample: 2,400 jobs'],
      ['decade', 'Sample: 24,000 jobs'],
      ['extreme', 'Long names, big totals'],
    ],
  },
  sms: {
    label: 'SMS result',
    choices: [
      ['sent', 'Sent'],
      ['cancelled', 'Cancelled'],
      ['unavailable', 'Unavailable'],
    ],
  },
  storage: {
    label: 'Storage',
    choices: [
      ['', 'Works'],
      ['failWrites', 'Writes fail'],
      ['failReads', 'Reads fail'],
    ],
  },
  fontScale: {
    label: 'Text size',
    needsReload: true,
    choices: [
      ['1', '100%'],
      ['1.3', '130%'],
      ['1.6', '160%'],
      ['2', '200%'],
    ],
  },
};

export const getOption = name =>
  new URLSearchParams(location.search).get(name) ??
  OPTIONS[name]?.choices[0][0];

export const setOption = (name, value) => {
  const url = new URL(location.href);
  url.searchParams.set(name, value);
  history.replaceState(null, '', url);
  // The app reads storage only when it starts.
  if (OPTIONS[name].needsReload || value === 'failReads') {
    location.reload();
  }
};
