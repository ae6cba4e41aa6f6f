import { registerRootComponent } from 'expo';

import App from '../../App';
import { setUpDevServices } from '../setUpDevServices';
import { createDemoStorage } from './createDemoStorage';

const services = setUpDevServices();
services.storage = createDemoStorage(services.storage, services.clock.getNow());
// The daily copy has no key prefix, so sample data could replace a copy of real records.
services.dailyCopy = null;

registerRootComponent(() => <App services={services} />);
