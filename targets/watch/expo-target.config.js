/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'MensioWatch',
  displayName: 'Mensio',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#F58A1F' },
  frameworks: ['SwiftUI', 'WatchConnectivity'],
};
