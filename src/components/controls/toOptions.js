/** Converts {value: label} and {value: icon} maps to a list of options. */
const toOptions = (labels, icons = {}) =>
  Object.entries(labels).map(([value, label]) => ({
    value,
    label,
    icon: icons[value],
  }));

export default toOptions;
