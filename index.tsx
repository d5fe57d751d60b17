import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { createHttpClient } from '@/api/config/http';
import { createConnectivity } from '@/api/services/connectivity';
import { paidListing } from '@/api/services/entitlements';
import { createGrader } from '@/api/services/grader';
import { sharer } from '@/api/services/sharer';
import { createTranscriber } from '@/api/services/speech/transcriber';
import type { Services } from '@/contexts/CoreContext';

import { Root } from './Root';

const services: Services = {
  grader: createGrader(createHttpClient(process.env.EXPO_PUBLIC_GRADER_URL)),
  transcriber: createTranscriber(),
  entitlements: paidListing,
  connectivity: createConnectivity(),
  sharer,
  storage: AsyncStorage,
};

registerRootComponent(() => <Root services={services} />);
