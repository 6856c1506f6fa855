const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const tsx = require('tsx/cjs/api');

const { stageStation } = tsx.require('./tools/station/stage.ts', __filename);

const ICONS = '@react-native-vector-icons/material-design-icons';

const redirects = new Map([
  ['@station', stageStation()],
  // The native build ships the icon font; the default entry would add a second copy.
  [ICONS, `${ICONS}/static`],
]);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(context, redirects.get(name) ?? name, platform),
  },
});
