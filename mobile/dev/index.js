import { registerRootComponent } from 'expo';

import { App } from '../App';
import { createPreviewServices } from './createPreviewServices';
import { PreviewFrame } from './PreviewFrame';
import { createDataLayer } from '../sync/dataLayer';

const services = createPreviewServices();
const dataLayer = createDataLayer(services);

registerRootComponent(() => (
  <PreviewFrame apiBaseUrl={services.apiBaseUrl}>
    <App services={services} dataLayer={dataLayer} />
  </PreviewFrame>
));
