import { createContext, useContext } from 'react';
import type { Device } from './capabilities';

export const DeviceContext = createContext<Device | null>(null);

export const useDevice = () => useContext(DeviceContext)!;
