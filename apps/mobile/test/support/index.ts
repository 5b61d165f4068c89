export * from './builders';
export * from './memoryDevice';
export * from './testPhone';
