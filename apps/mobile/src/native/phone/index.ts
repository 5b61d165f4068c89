export { createPhoneDevice } from './phoneDevice';
