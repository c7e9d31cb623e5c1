import { FUNCTIONS_REGION } from '../domain/calls';

export const PROJECT_ID = 'demo-seatglow';
export const API_KEY = 'demo-key';
export const HOST = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  desk: 5180,
  app: 5173,
};

export const originOf = (service: keyof typeof PORTS) =>
  `http://${HOST}:${PORTS[service]}`;

export const functionUrl = (name: string) =>
  `${originOf('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
