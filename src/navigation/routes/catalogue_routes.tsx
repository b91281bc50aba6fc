import { ContainerScreen } from '@/screens/container_screen';
import { ItemEditorScreen } from '@/screens/item_editor_screen';
import { ItemScreen } from '@/screens/item_screen';
import { RestockScreen } from '@/screens/restock_screen';
import { SearchScreen } from '@/screens/search_screen';

import { RootStack } from '../root_stack';

export const catalogueRoutes = (
  <>
    <RootStack.Screen name="Container" component={ContainerScreen} />
    <RootStack.Screen name="Item" component={ItemScreen} />
    <RootStack.Screen
      name="ItemEditor"
      component={ItemEditorScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen name="Search" component={SearchScreen} />
    <RootStack.Screen name="Restock" component={RestockScreen} />
  </>
);
