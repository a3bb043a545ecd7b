// The texts, copies, links and files that the app has produced, newest first.
let outputs = [];
const listeners = new Set();

export const getOutputs = () => outputs;

/** `output` is {title, text} or, for a file, {title, url}. */
export const logOutput = output => {
  outputs = [{id: outputs.length, ...output}, ...outputs];
  listeners.forEach(listener => listener());
};

export const subscribeToOutputs = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};
