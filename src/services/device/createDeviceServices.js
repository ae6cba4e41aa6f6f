import appConfig from '../../../app.json';
import { createErrorReporter } from '../errorReporter';
import { appearanceService } from './appearanceService';
import { authenticationService } from './authenticationService';
import { clockService } from './clockService';
import { dailyCopyService } from './dailyCopyService';
import { fileService } from './fileService';
import { hapticsService } from './hapticsService';
import { createId } from './idService';
import { pdfService } from './pdfService';
import { screenCaptureService } from './screenCaptureService';
import { storageService } from './storageService';

/** Returns the `services` prop of App for a phone. */
export function createDeviceServices() {
  return {
    storage: storageService,
    clock: clockService,
    createId,
    haptics: hapticsService,
    appearance: appearanceService,
    files: fileService,
    dailyCopy: dailyCopyService,
    pdf: pdfService,
    authentication: authenticationService,
    screenCapture: screenCaptureService,
    errorReporter: createErrorReporter({
      endpointUrl: appConfig.expo.extra.errorReportUrl,
      appVersion: appConfig.expo.version,
    }),
  };
}
