const resolveWorkletsModule = require('react-native-worklets/jest/resolver');

// Metro prefers a package's `react-native` entry over `main`. The draggable
// list's `main` build has no worklets and crashes when it re-renders.
const preferReactNativeEntry = manifest =>
  typeof manifest['react-native'] === 'string'
    ? {...manifest, main: manifest['react-native']}
    : manifest;

module.exports = (request, options) =>
  resolveWorkletsModule(request, {
    ...options,
    packageFilter: preferReactNativeEntry,
  });
