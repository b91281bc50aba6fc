import { ActivityScreen } from '@/screens/activity_screen';
import { GlobalSearchScreen } from '@/screens/global_search_screen';
import { ReportScreen } from '@/screens/report_screen';
import { StatisticsScreen } from '@/screens/statistics_screen';
import { TagsScreen } from '@/screens/tags_screen';
import { TrashScreen } from '@/screens/trash_screen';

import { RootStack } from '../root_stack';

export const toolRoutes = (
  <>
    <RootStack.Screen name="Statistics" component={StatisticsScreen} />
    <RootStack.Screen name="Report" component={ReportScreen} />
    <RootStack.Screen name="Tags" component={TagsScreen} />
    <RootStack.Screen name="Trash" component={TrashScreen} />
    <RootStack.Screen name="Activity" component={ActivityScreen} />
    <RootStack.Screen name="GlobalSearch" component={GlobalSearchScreen} />
  </>
);
