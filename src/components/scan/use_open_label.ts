import { StackActions, useNavigation } from '@react-navigation/native';

import type { LinkRoute } from '@/navigation/app_links';

/** Returns the function that replaces the scanner with the screen that a label points to. */
export function useOpenLabel(): (route: LinkRoute) => void {
  const navigation = useNavigation();
  return ({ name, params }) => navigation.dispatch(StackActions.replace(name, params));
}
