import { CollectionEditorScreen } from '@/screens/collection_editor_screen';
import { FieldEditorScreen } from '@/screens/field_editor_screen';
import { SignInAgainScreen } from '@/screens/sign_in_again_screen';
import { SyncStatusScreen } from '@/screens/sync_status_screen';

import { HomeTabs } from '../home_tabs';
import { RootStack } from '../root_stack';

export const homeRoutes = (
  <>
    <RootStack.Screen name="Home" component={HomeTabs} />
    <RootStack.Screen name="FieldEditor" component={FieldEditorScreen} />
    <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
    <RootStack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
      <RootStack.Screen name="CollectionEditor" component={CollectionEditorScreen} />
      <RootStack.Screen name="SignIn" component={SignInAgainScreen} />
    </RootStack.Group>
  </>
);
