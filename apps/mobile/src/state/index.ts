export * from './services';
export * from './servicesContext';
export * from './withoutText';
