import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { FIREBASE_CONFIG } from 'constants/config';
import {
  connectFirebase,
  type FirebaseConnection,
} from 'services/firebase/connection';

export const signInPersistence = (): Persistence =>
  getReactNativePersistence(createAsyncStorage('sign-in'));

/** Null until the publisher names a project. */
export const connectToProject = (): FirebaseConnection | null =>
  Object.values(FIREBASE_CONFIG).every(Boolean)
    ? connectFirebase(FIREBASE_CONFIG, signInPersistence())
    : null;
