import { registerRootComponent } from 'expo';

import App from '../../App';
import { setUpDevServices } from '../setUpDevServices';
import { createDailyCopyStandIn } from '../standIns/createDailyCopyStandIn';
import { createDemoStorage } from './createDemoStorage';

const services = setUpDevServices();
services.storage = createDemoStorage(services.storage, services.clock.getNow());
// In the demo's own storage, so that sample data cannot replace a copy of real records.
services.dailyCopy = createDailyCopyStandIn(services);

registerRootComponent(() => <App services={services} />);
