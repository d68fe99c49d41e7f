import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../platformServices';

// RCTAsyncStorageExcludeFromBackup in Info.plist covers the default instance only, not createAsyncStorage().
export const keyValueStorage: KeyValueStorage = AsyncStorage;
