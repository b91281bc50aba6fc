import { BackupScreen } from '@/screens/backup_screen';
import { ImportScreen } from '@/screens/import_screen';
import { RestoreScreen } from '@/screens/restore_screen';

import { RootStack } from '../root_stack';

export const transferRoutes = (
  <>
    <RootStack.Screen name="Import" component={ImportScreen} />
    <RootStack.Screen name="Backup" component={BackupScreen} />
    <RootStack.Screen name="Restore" component={RestoreScreen} />
  </>
);
