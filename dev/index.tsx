import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Theme } from '@/components/ui/Theme';
import { Root } from '@/Root';

import { DevMenu } from './DevMenu';
import { devServices } from './standIns/services';

registerRootComponent(() => (
  <Theme>
    <Root services={devServices} />
    <DevMenu />
  </Theme>
));
