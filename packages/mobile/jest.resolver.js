// Resolves @gorhom/bottom-sheet to its "react-native" entry, as Metro does. The
// worklets in its CommonJS build capture getters that throw under Jest.
const resolveWorklets = require('react-native-worklets/jest/resolver');

function selectEntryPoint(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, { ...options, packageFilter: selectEntryPoint });
