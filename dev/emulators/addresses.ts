import { REGION } from 'functions/region';
import config from 'test/firebase.json';

/** Firebase never contacts a real project for an id that starts with `demo-`. */
export const PROJECT_ID = 'demo-zizheng';

/** Where the emulators listen, as seen from this computer. */
export const LOCAL_HOST = config.emulators.functions.host;

export const PORTS = {
  auth: config.emulators.auth.port,
  firestore: config.emulators.firestore.port,
  functions: config.emulators.functions.port,
};

export const scoringUrl = (host: string): string =>
  `http://${host}:${PORTS.functions}/${PROJECT_ID}/${REGION}/scoreExam`;
