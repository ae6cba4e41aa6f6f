import { registerRootComponent } from 'expo';

import App from './App';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { installGlobalErrorHandler } from './src/services/device/globalErrorHandler';

const services = createDeviceServices();

installGlobalErrorHandler(services.errorReporter);
registerRootComponent(() => <App services={services} />);
