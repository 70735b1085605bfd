import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { StorageBackend } from './device';

export const records: StorageBackend = createAsyncStorage('stepoff');
