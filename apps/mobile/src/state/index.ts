export type { Toast } from './feedback';
export * from './services';
export * from './servicesContext';
