import { registerRootComponent } from 'expo';

import { createApp } from '@/create_app';
import { createNativeServices } from '@/services/native/services';

registerRootComponent(createApp(createNativeServices()));
