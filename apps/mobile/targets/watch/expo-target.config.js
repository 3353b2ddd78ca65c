/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'VarandaWatch',
  displayName: 'Varanda',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  frameworks: ['SwiftUI', 'WatchConnectivity'],
  // The dark palette of packages/ui/src/tokens.ts.
  colors: {
    $accent: '#FF8A7A',
    onAccent: '#16222F',
    surface: '#16222F',
    textMuted: '#A3AEBC',
    danger: '#FF9DB1',
    info: '#8DBDF7',
    warning: '#F5C15C',
  },
};
