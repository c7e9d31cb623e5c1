export type * from './capabilities';
export * from './DeviceContext';
