import { DeleteAccountScreen } from '@/screens/delete_account_screen';
import { HiddenOwnersScreen } from '@/screens/hidden_owners_screen';
import { InviteScreen } from '@/screens/invite_screen';
import { MembersScreen } from '@/screens/members_screen';
import { PasskeysScreen } from '@/screens/passkeys_screen';
import { PublishScreen } from '@/screens/publish_screen';

import { RootStack } from '../root_stack';

export const sharingRoutes = (
  <>
    <RootStack.Screen name="Members" component={MembersScreen} />
    <RootStack.Screen name="Invite" component={InviteScreen} />
    <RootStack.Screen name="Publish" component={PublishScreen} />
    <RootStack.Screen name="Passkeys" component={PasskeysScreen} />
    <RootStack.Screen name="HiddenOwners" component={HiddenOwnersScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
