import { registerRootComponent } from 'expo';

import App from '../App';
import { setUpDevServices } from './setUpDevServices';

const services = setUpDevServices();

registerRootComponent(() => <App services={services} />);
