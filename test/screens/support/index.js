export * from './actions';
export * from './assertions';
export * from './deviceEvents';
export * from './flows';
export * from './renderApp';
