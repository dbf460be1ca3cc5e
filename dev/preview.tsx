import {AppRegistry} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {App} from '../App';
import {createPreviewServices} from './createPreviewServices';
import type {PreviewOptions} from './previewOptions';

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

const options: PreviewOptions = JSON.parse(
  new URLSearchParams(location.search).get('options') ?? '{}',
);
const services = createPreviewServices(options);
window.previewServices = services;

function Preview() {
  return (
    <SafeAreaInsetsContext value={options.insets ?? NO_INSETS}>
      <App services={services} />
    </SafeAreaInsetsContext>
  );
}

AppRegistry.registerComponent('Solfari', () => Preview);
AppRegistry.runApplication('Solfari', {
  rootTag: document.getElementById('root'),
});
