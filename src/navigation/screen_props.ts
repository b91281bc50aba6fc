import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RootStackParams } from './route_params';

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  // Types `useNavigation()` everywhere, as React Navigation documents.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
