export * from './date/plannedDate';
export * from './filing';
export * from './recognise';
export * from './standing';
