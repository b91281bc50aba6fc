import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParams } from '@/navigation/route_params';

/** Returns a function that goes back to a container if it is on the stack, and else pushes it. */
export function useOpenContainer(collectionId: string): (containerId: string) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();

  return (containerId) => {
    const { routes } = navigation.getState();
    const routeIndex = routes.findIndex((route) => {
      if (route.name !== 'Container') return false;
      const params = route.params as RootStackParams['Container'];
      return (params.containerId ?? params.collectionId) === containerId;
    });
    const popCount = routes.length - 1 - routeIndex;
    if (routeIndex < 0) navigation.push('Container', { collectionId, containerId });
    else if (popCount > 0) navigation.pop(popCount);
  };
}
