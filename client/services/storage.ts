import AsyncStorage from '@react-native-async-storage/async-storage';
import { orderedStorage } from './storage-ordered';

export const storage = orderedStorage(AsyncStorage);
