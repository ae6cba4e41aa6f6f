import { Platform } from 'react-native';

import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { installGlobalErrorHandler } from '../src/services/device/globalErrorHandler';
import { setUpBrowser } from './browser/setUpBrowser';
import { createBrowserStandIns } from './standIns/createBrowserStandIns';
import { createRecordingErrorReporter } from './standIns/createRecordingErrorReporter';

/** Returns the services for development, also exposed as `devServices` to debuggers and tests. */
export function setUpDevServices() {
  const services = { ...createDeviceServices(), errorReporter: createRecordingErrorReporter() };

  if (Platform.OS === 'web') {
    setUpBrowser();
    Object.assign(services, createBrowserStandIns(services.clock));
  } else {
    installGlobalErrorHandler(services.errorReporter);
  }

  globalThis.devServices = services;
  return services;
}
