import { registerRootComponent } from 'expo';

import { App } from './App';
import { createNativeServices } from './services/createNativeServices';
import { createDataLayer, runBackgroundSync } from './sync/dataLayer';

const services = createNativeServices();
const dataLayer = createDataLayer(services);

services.backgroundSync.defineTask(() => runBackgroundSync(dataLayer));

registerRootComponent(() => <App services={services} dataLayer={dataLayer} />);
