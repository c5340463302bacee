import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from './types';

export default createNativeStackNavigator<RootStackParamList>();
